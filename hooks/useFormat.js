import usePreferences from './usePreferences'
import { formatFor } from '../localization/i18n'

/** Writes times, dates and measures in the user's language, clock and units. */
export default function useFormat() {
  return formatFor(usePreferences())
}
