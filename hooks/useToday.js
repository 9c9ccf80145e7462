import { useClock } from '../stores/clock'
import { dateAt } from '../utils/time/zones'

/** The date at a place. It moves on at that place's midnight. */
export default function useToday(place) {
  return useClock(({ now }) => dateAt(now, place.timezone))
}
