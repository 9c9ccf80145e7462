import { momentOf, MOST_WATCHED_PLACES } from './protocol.js'
import { placeIdOf } from './rule.js'
import { roughPosition } from '../places/geometry.js'
import { forecastKey, MOST_FORECAST_DAYS, nearestHour } from '../sky/forecast.js'
import { sunEvent } from '../sun/sunEvent.js'
import { addDays, datesFrom } from '../time/dates.js'
import { dateAt } from '../time/zones.js'

// Every sunrise and sunset is watched, not only those with an alert. A correction then vouches for
// the whole forecast: what it leaves out still has the score that the phone holds.
function momentsAt(site, now) {
  const yesterday = addDays(dateAt(now, site.place.timezone), -1)
  const events = datesFrom(yesterday, MOST_FORECAST_DAYS)
    .flatMap((date) => [sunEvent(site, date, 'am'), sunEvent(site, date, 'pm')])
    .filter(({ at }) => at)

  // Times to the second would give away the exact position.
  return events.map(({ at, sky }) => momentOf(nearestHour(at), sky))
}

/** The places with a rule that is on. Past the limit, those with a minimum score are kept first. */
export function watchedPlaces({ rules, sites, now }) {
  const watchedSites = rules
    .filter((rule) => rule.enabled)
    .sort((a, b) => Number(a.minScore === null) - Number(b.minScore === null))
    .flatMap((rule) => sites[placeIdOf(rule)] ?? [])
  const byForecast = new Map(watchedSites.map((site) => [forecastKey(site.place), site]))

  return [...byForecast.values()]
    .slice(0, MOST_WATCHED_PLACES)
    .map((site) => ({ ...roughPosition(site.place), moments: momentsAt(site, now) }))
}

/** The forecast that is `held`, which may be null, with a correction's hours in place of its own. */
export function correctedForecast(held, { lat, lon, fetchedAt, hours }) {
  const byTime = new Map([...(held?.hours ?? []), ...hours].map((hour) => [hour.time, hour]))
  return { lat, lon, fetchedAt, hasFailed: false, hours: [...byTime.values()] }
}
