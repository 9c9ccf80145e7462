import skyLook from '../sky/skyLook'
import { faded } from '../theme'

/** The style of a cell with a border: only the best has a tint, in the colour of its score. */
export default function bestLook(sky, isBest) {
  if (!isBest) return { borderColor: 'transparent' }

  const { color } = skyLook(sky)
  return { borderColor: faded(color, 0.45), backgroundColor: faded(color, 0.12) }
}
