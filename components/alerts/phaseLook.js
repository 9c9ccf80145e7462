import { PHASES } from '../../utils/alerts/rule'
import { colors, gradients } from '../theme'

const LOOKS = {
  blue: { icon: 'moon', color: colors.band.blue },
  golden: { icon: 'sunny', color: colors.band.golden },
  sunrise: { icon: 'arrow-up-circle', color: colors.sunlight },
  sunset: { icon: 'arrow-down-circle', color: colors.score.great },
}

/** The icon and colour of what a rule waits for, and the sky of its half of the day. */
export default function phaseLook(phase) {
  const { light, side } = PHASES[phase]
  return { ...LOOKS[light ?? phase], sky: side === 'am' ? gradients.morning : gradients.evening }
}
