// The ranges of the Map's date slider and the Shadow Map's time slider.

import { clamp } from '../numbers.js'
import { sunAt } from './sunLines.js'
import { solarDay } from '../sun/solarDay.js'
import { addDays, daysBetween } from '../time/dates.js'
import { MINUTE_MS } from '../time/units.js'
import { instantAt, wallClock } from '../time/zones.js'

const STEP_MS = 5 * MINUTE_MS

/** The twelve months that hold `date`. They begin with today's month, so the year ahead is in reach. */
export function yearAround(date, today) {
  const firstOf = (year) => `${year}-${today.slice(5, 7)}-01`
  const dateYear = Number(date.slice(0, 4))
  const year = date < firstOf(dateYear) ? dateYear - 1 : dateYear
  const first = firstOf(year)

  return {
    first,
    dayCount: daysBetween(first, firstOf(year + 1)),
    // One date in each month.
    months: Array.from({ length: 12 }, (_, month) => addDays(first, month * 31)),
  }
}

/** The moment on another date when the clock shows what it does at `instant`. */
export function sameClockOn(date, instant, timezone) {
  const wall = wallClock(instant, timezone)
  return wall.date === date ? instant : instantAt({ ...wall, date }, timezone)
}

export const lastStep = (day) => (day.until - day.from) / STEP_MS - 1

export const instantOfStep = (day, step) => day.from + step * STEP_MS

export function stepAt(day, instant) {
  return clamp(Math.floor((instant - day.from) / STEP_MS), 0, lastStep(day))
}

/** The present time of day if it has shadows to show, and otherwise the evening's golden hour. */
export function openingInstant(place, date, now) {
  const instant = sameClockOn(date, now, place.timezone)
  const { goldenStartPM, solarNoon } = solarDay(place, date)
  const firstGoldenStep = (goldenStartPM ?? solarNoon) + STEP_MS
  return sunAt(place, instant).isUp ? instant : firstGoldenStep
}

/** Playing goes round and round the day, and leaves out the night. */
export function nextPlayedStep(day, step) {
  const next = instantOfStep(day, step + 1)
  const lit = day.bands.filter((band) => band.phase !== 'night')
  const played = lit.length > 0 ? lit : day.bands
  const band = played.find(({ until }) => next < until)
  return stepAt(day, band ? Math.max(next, band.from) : played[0].from)
}
