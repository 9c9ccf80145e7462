import { useDevice } from '../stores/device'
import { preferencesOf } from '../stores/preferences'
import { useSettings } from '../stores/settings'

export default function usePreferences() {
  return preferencesOf(useSettings(), useDevice())
}
