import { useClock } from '../stores/clock'
import { useEntitlement } from '../stores/entitlement'
import { hasPremium } from '../utils/premium/entitlement'

export default function useIsPremium() {
  const entitlement = useEntitlement()
  return useClock(({ now }) => hasPremium(entitlement, now))
}
