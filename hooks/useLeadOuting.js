import { useShallow } from 'zustand/react/shallow'

import { useClock } from '../stores/clock'
import { nextOuting } from '../utils/sun/sunNow'
import { dateAt } from '../utils/time/zones'

/** The `{ date, side }` that a date leads with: today's is the next light, any other's its evening. */
export default function useLeadOuting(place, date) {
  return useClock(
    useShallow(({ now }) => {
      const next = dateAt(now, place.timezone) === date ? nextOuting(place, now) : null
      return next ?? { date, side: 'pm' }
    })
  )
}
