import { useDevice } from './device'
import { useSettings } from './settings'
import { formatFor } from '../localization/i18n'

/** The user's choices, with the phone's wherever they made none. */
export function preferencesOf(settings, device) {
  return {
    language: settings.language ?? device.language,
    clock24: settings.clock24 ?? device.clock24,
    units: settings.units ?? device.units,
  }
}

/** `useFormat` for code that runs with no screen. */
export function currentFormat() {
  return formatFor(preferencesOf(useSettings.getState(), useDevice.getState()))
}
