// A solar day runs from one lowest point of the sun to the next. On the way up and on the way down
// the sun crosses −6° (blue hour), −4° (golden hour), the horizon and +6° (day). A date's solar day
// is the one around noon on the place's clock, so a sunset after midnight stays with its evening.

import { addTime, getTimes } from 'suncalc'

import { sunPosition } from './position.js'
import { remember } from '../remember.js'
import { addDays } from '../time/dates.js'
import { DAY_MS } from '../time/units.js'
import { instantAt } from '../time/zones.js'

addTime(-4, 'goldenStartAM', 'goldenEndPM')

// The timeline, the countdown and the scores all ask for the same few days, so those are kept.
export const dayKey = (place, date) => `${place.lat} ${place.lon} ${place.timezone} ${date}`

const instantOf = (time) => time?.getTime() ?? null

function polarState(times) {
  if (times.alwaysDown) return 'night'
  return times.sunset ? null : 'day'
}

function computeDay(place, date) {
  const noon = instantAt({ date, hour: 12 }, place.timezone)
  const times = getTimes(new Date(noon), place.lat, place.lon)
  const sunrise = instantOf(times.sunrise)
  const solarNoon = instantOf(times.solarNoon)
  const sunset = instantOf(times.sunset)

  return {
    date,
    startsAt: solarNoon - DAY_MS / 2,
    endsAt: solarNoon + DAY_MS / 2,
    blueStartAM: instantOf(times.dawn),
    goldenStartAM: instantOf(times.goldenStartAM),
    sunrise,
    goldenEndAM: instantOf(times.goldenHourEnd),
    solarNoon,
    goldenStartPM: instantOf(times.goldenHour),
    sunset,
    goldenEndPM: instantOf(times.goldenEndPM),
    blueEndPM: instantOf(times.dusk),
    sunriseAzimuth: sunrise && sunPosition(place, sunrise).azimuth,
    sunsetAzimuth: sunset && sunPosition(place, sunset).azimuth,
    polar: polarState(times),
  }
}

/**
 * The crossings of a date at `{ lat, lon, timezone }`, in epoch milliseconds. One that does not
 * happen is null. `polar` is 'night' if the sun does not rise, and 'day' if it does not set.
 */
export const solarDay = remember(computeDay, dayKey)

/** A date's solar day, between those of the day before and the day after. */
export function daysAround(place, date) {
  return [-1, 0, 1].map((days) => solarDay(place, addDays(date, days)))
}
