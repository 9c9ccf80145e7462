import { colors } from '../theme'

/** The map page draws its lines in these, and the readings under it repeat them as a key. */
export const LINE_COLORS = {
  sunrise: colors.action,
  sunset: colors.score.great,
  sun: colors.soft,
}
