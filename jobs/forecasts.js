import askForEach from './askForEach'
import { markForecastRequests } from '../stores/forecastRequests'
import { recordForecasts } from '../stores/forecasts'
import { roughPosition } from '../utils/places/geometry'
import { MOST_FORECAST_DAYS, scoredHours } from '../utils/sky/forecast'
import { addDays, datesFrom } from '../utils/time/dates'
import { dateAt } from '../utils/time/zones'

async function fetchForecast(api, place) {
  // Yesterday's sunset may still be to come, just after midnight.
  const yesterday = addDays(dateAt(Date.now(), place.timezone), -1)
  const { fetchedAt, hours } = await api.forecast(place, yesterday, MOST_FORECAST_DAYS)

  return {
    ...roughPosition(place),
    fetchedAt,
    hasFailed: false,
    hours: scoredHours(hours, place, datesFrom(yesterday, MOST_FORECAST_DAYS)),
  }
}

/** Renews the places' forecasts. Where that fails, the one already held stays, marked as old. */
export async function refreshForecasts({ api }, places) {
  if (places.length === 0) return

  markForecastRequests(places, 'loading')
  const { answered, failed } = await askForEach(places, (place) => fetchForecast(api, place))
  recordForecasts(
    answered.map(({ answer }) => answer),
    failed
  )
  markForecastRequests(
    answered.map(({ place }) => place),
    'done'
  )
  markForecastRequests(failed, 'failed')
}
