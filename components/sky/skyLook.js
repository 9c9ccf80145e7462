import { colors } from '../theme'

const HIDDEN_ICONS = { lowCloud: 'cloud', fog: 'reorder-three' }

/** How a sky shows wherever it is scored. A hidden one loses its colour and gains a mark. */
export default function skyLook(sky) {
  if (!sky) return { color: colors.muted, icon: null }
  if (sky.hidden) return { color: colors.muted, icon: HIDDEN_ICONS[sky.hidden] }
  return { color: colors.score[sky.label], icon: null }
}
