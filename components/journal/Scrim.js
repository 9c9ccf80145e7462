import GradientFill from '../GradientFill'
import { colors, faded } from '../theme'

const SHADES = [faded(colors.ground, 0), faded(colors.ground, 0.62), faded(colors.ground, 0.85)]

/** Darkens a photo below `from` (0 is its top, 1 its bottom), so that white text can be read. */
export default function Scrim({ from }) {
  return <GradientFill colors={SHADES} locations={[from, (from + 1) / 2, 1]} />
}
