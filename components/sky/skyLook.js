import { skyColor } from '../../utils/palette'
import { colors } from '../theme'

const HIDDEN_ICONS = { lowCloud: 'cloud', fog: 'reorder-three' }

/** How a sky shows wherever it is scored. A hidden one loses its colour and gains a mark. */
export default function skyLook(sky) {
  return { color: sky ? skyColor(sky) : colors.muted, icon: HIDDEN_ICONS[sky?.hidden] ?? null }
}
