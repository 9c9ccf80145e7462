import { mix } from '../../utils/numbers'
import GradientFill from '../GradientFill'
import { colors, faded } from '../theme'

// It sets in gently, so that it has no edge, and in violet, since black turns a gold sky olive.
const SHADES = [0, 0.16, 0.58, 0.78, 0.88].map((opacity) => faded(colors.ridge, opacity))

/** Darkens a photo below `from` (0 is its top, 1 its bottom), so that white text can be read. */
export default function Scrim({ from }) {
  const locations = SHADES.map((_, step) => mix(from, 1, step / (SHADES.length - 1)))
  return <GradientFill colors={SHADES} locations={locations} />
}
