import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

function subscribe(onChange) {
  const subscription = AppState.addEventListener('change', onChange)
  return () => subscription.remove()
}

// iOS is 'inactive' behind a system dialog, when the app can still be seen.
const isForeground = () => AppState.currentState !== 'background'

export default function useIsForeground() {
  return useSyncExternalStore(subscribe, isForeground)
}
