import { solarDay } from './solarDay.js'
import { skyAt } from '../sky/forecast.js'

export const EVENT_OF_SIDE = { am: 'sunrise', pm: 'sunset' }

/**
 * A date's sunrise ('am') or sunset ('pm') with its sky. `at` is null when it does not happen,
 * and `sky` is null then too, or when the forecast does not reach it.
 */
export function sunEvent({ place, forecast }, date, side) {
  const day = solarDay(place, date)
  const kind = EVENT_OF_SIDE[side]
  const at = day[kind]

  return {
    date,
    side,
    kind,
    at,
    azimuth: side === 'am' ? day.sunriseAzimuth : day.sunsetAzimuth,
    polar: day.polar,
    sky: at && skyAt(forecast, at),
  }
}
