import { useNavigation } from '@react-navigation/native'

import useIsPremium from './useIsPremium'
import { isUnlocked } from '../utils/premium/gates'

/**
 * Guards a premium feature. `open(screen, params)` goes to a screen, by way of the Paywall if the
 * feature is locked. `count` is how many the user has, for a feature with a free allowance.
 */
export default function useGate(feature, count) {
  const navigation = useNavigation()
  const isLocked = !isUnlocked(feature, { isPremium: useIsPremium(), count })

  /** Without a `next` screen, a purchase comes back to the one that asked. */
  const openPaywall = (next) => navigation.navigate('Paywall', { feature, next })

  function open(screen, params) {
    if (isLocked) openPaywall({ screen, params })
    else navigation.navigate(screen, params)
  }

  return { isLocked, open, openPaywall }
}
