import { useNavigation } from '@react-navigation/native'

import useIsPremium from './useIsPremium'
import { isPremiumNow } from '../stores/entitlement'
import { hideToast } from '../stores/toast'
import { isUnlocked } from '../utils/premium/gates'

/**
 * Guards a premium feature. `open(screen, params)` goes to a screen and `run(action)` does something
 * on this one, each by way of the Paywall if the feature is locked. `count` is how many the user
 * has, for a feature with a free allowance.
 */
export default function useGate(feature, count) {
  const navigation = useNavigation()
  const isLocked = !isUnlocked(feature, { isPremium: useIsPremium(), count })

  /** Without a `next` screen, a purchase comes back to the one that asked. */
  function openPaywall(next) {
    // It would cover the prices.
    hideToast()
    navigation.navigate('Paywall', { feature, next })
  }

  function open(screen, params) {
    if (isLocked) openPaywall({ screen, params })
    else navigation.navigate(screen, params)
  }

  function runOnceBought(action) {
    const stopListening = navigation.addListener('focus', () => {
      stopListening()
      if (isPremiumNow()) action()
    })
    openPaywall()
  }

  function run(action) {
    if (isLocked) runOnceBought(action)
    else action()
  }

  return { isLocked, open, run, openPaywall }
}
