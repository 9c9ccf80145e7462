import createSavedStore from './createSavedStore'

// A null `clock24`, `units` or `language` follows the phone.
export const useSettings = createSavedStore({
  name: 'settings',
  version: 1,
  initial: {
    isOnboarded: false,
    clock24: null,
    units: null,
    language: null,
    spotOrder: 'sky',
    autoCountdown: false,
  },
})

export function changeSettings(changes) {
  useSettings.setState(changes)
}
