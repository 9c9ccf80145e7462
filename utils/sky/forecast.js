// A forecast is `{ lat, lon, fetchedAt, hasFailed, hours }`. `fetchedAt` is when the backend got it,
// and `hasFailed` tells that the last try to renew it did not work.

import { judgeSky } from './verdict.js'
import { distanceM, roughPosition } from '../places/geometry.js'
import { solarDay } from '../sun/solarDay.js'
import { HOUR_MS } from '../time/units.js'

export const MOST_FORECAST_DAYS = 16
export const FRESH_FOR_MS = HOUR_MS
// About the size of a weather model's cell.
const SAME_WEATHER_M = 10000

export function forecastKey(place) {
  const { lat, lon } = roughPosition(place)
  return `${lat},${lon}`
}

/** The place's own forecast or, failing that, the nearest that shares its weather. */
export function forecastFor(forecastsByKey, place) {
  const own = forecastsByKey[forecastKey(place)]
  if (own) return own

  const [nearest] = Object.values(forecastsByKey)
    .filter((forecast) => distanceM(place, forecast) <= SAME_WEATHER_M)
    .sort((a, b) => distanceM(place, a) - distanceM(place, b))
  return nearest ?? null
}

export function nearestHour(instant) {
  return Math.round(instant / HOUR_MS) * HOUR_MS
}

/** The verdict for the forecast hour nearest an instant, or null if there is none. */
export function skyAt(forecast, instant) {
  const wanted = nearestHour(instant)
  const hour = forecast?.hours.find(({ time }) => time === wanted)
  return hour ? judgeSky(hour) : null
}

/**
 * Keeps the hour before and the hour after each sunrise and sunset. A place nearby that borrows
 * this forecast may be nearer the other of the two.
 */
export function scoredHours(hours, place, dates) {
  const events = dates
    .map((date) => solarDay(place, date))
    .flatMap((day) => [day.sunrise, day.sunset])
  return hours.filter(({ time }) => events.some((at) => at && Math.abs(at - time) < HOUR_MS))
}

/** Whether its scores must be shown with "as of". */
export function isOld(forecast, now) {
  return forecast.hasFailed || now - forecast.fetchedAt >= FRESH_FOR_MS
}
