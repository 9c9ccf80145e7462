import useFormat from './useFormat'
import { useClock } from '../stores/clock'
import { isOld } from '../utils/sky/forecast'

/** "as of 14:05" once a site's forecast is old, and null while it is fresh or missing. */
export default function useAsOf({ place, forecast }) {
  const format = useFormat()
  return useClock(({ now }) =>
    forecast && isOld(forecast, now) ? format.asOf(forecast.fetchedAt, now, place.timezone) : null
  )
}
