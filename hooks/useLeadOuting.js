import { useShallow } from 'zustand/react/shallow'

import { useClock } from '../stores/clock'
import { usePlan } from '../stores/plan'
import { nextOuting } from '../utils/sun/sunNow'
import { dateAt } from '../utils/time/zones'

/** The `{ date, side }` that a date leads with: the picked side, or today the next light. */
export default function useLeadOuting(place, date) {
  const side = usePlan((plan) => plan.side)

  return useClock(
    useShallow(({ now }) => {
      const next = dateAt(now, place.timezone) === date ? nextOuting(place, now) : null
      return next ?? { date, side }
    })
  )
}
