import { getCalendars, getLocales } from 'expo-localization'

import { LANGUAGES } from '../localization/i18n'

export const device = {
  /** Hermes keeps the zone that it started in, so the zone is asked of the system too. */
  read() {
    const locales = getLocales()
    const [calendar] = getCalendars()
    const spoken = locales.find(({ languageCode }) => languageCode in LANGUAGES)

    return {
      timezone: calendar.timeZone ?? 'UTC',
      language: spoken?.languageCode ?? 'en',
      clock24: calendar.uses24hourClock ?? true,
      units: locales[0].measurementSystem === 'us' ? 'imperial' : 'metric',
      // Expo counts from Sunday as 1. We count from Monday as 1 to Sunday as 7.
      firstWeekday: (calendar.firstWeekday ?? 2) - 1 || 7,
    }
  },
}
