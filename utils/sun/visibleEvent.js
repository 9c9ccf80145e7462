import { sunPosition } from './position.js'
import { solarDay } from './solarDay.js'
import { visibleTimes } from './visibleTimes.js'
import { MINUTE_MS } from '../time/units.js'

function stateOf(day, side, visibleAt) {
  const official = side === 'am' ? day.sunrise : day.sunset
  if (!official) return day.polar === 'night' ? 'longer' : 'hills'

  const lostMs = side === 'am' ? visibleAt - official : official - visibleAt
  if (Math.abs(lostMs) <= MINUTE_MS) return 'open'
  return lostMs > 0 ? 'hills' : 'longer'
}

function missesGoldenHour(day, side, visibleAt) {
  if (side === 'am') return day.goldenEndAM !== null && visibleAt > day.goldenEndAM
  return day.goldenStartPM !== null && visibleAt < day.goldenStartPM
}

const withoutTime = (state) => ({ state, at: null, azimuth: null, missesGoldenHour: false })

/**
 * What the skyline does to a date's sunrise ('am') or sunset ('pm'). `state` is one of:
 * - 'hills': they cut the day short
 * - 'open': within a minute of the official time
 * - 'longer': the place looks down on its horizon
 * - 'hidden': behind the hills all day
 * - 'none': no horizon is known, or the sun does not meet it in polar day or night
 */
export function visibleEvent({ place, horizon }, date, side) {
  if (!horizon) return withoutTime('none')

  const day = solarDay(place, date)
  const { visibleSunrise, visibleSunset, isEverSeen } = visibleTimes(place, date, horizon)
  const at = side === 'am' ? visibleSunrise : visibleSunset
  if (!at) return withoutTime(isEverSeen || day.polar === 'night' ? 'none' : 'hidden')

  return {
    state: stateOf(day, side, at),
    at,
    azimuth: sunPosition(place, at).azimuth,
    missesGoldenHour: missesGoldenHour(day, side, at),
  }
}
