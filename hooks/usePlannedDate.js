import useToday from './useToday'
import { usePlan } from '../stores/plan'
import { dateAt } from '../utils/time/zones'

/** The date to show for a place. A pick lasts until its midnight, so each day opens on itself. */
export default function usePlannedDate(place) {
  const today = useToday(place)
  const { date, side, pickedAt } = usePlan()
  const isPicked = date !== null && dateAt(pickedAt, place.timezone) >= today

  return { date: isPicked ? date : today, side, today }
}
