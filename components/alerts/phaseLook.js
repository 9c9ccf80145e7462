import { PHASES } from '../../utils/alerts/rule'
import { colors, gradients } from '../theme'

/** The colour of what a rule waits for, and the sky of its half of the day. */
export default function phaseLook(phase) {
  const { light, side } = PHASES[phase]
  return {
    color: light ? colors.band[light] : colors.sunlight,
    sky: side === 'am' ? gradients.morning : gradients.evening,
  }
}
