import { crossingsAround } from './crossings.js'
import { dayKey, daysAround, solarDay } from './solarDay.js'
import { bandAt, timeline } from './timeline.js'
import { remember } from '../remember.js'
import { addDays, datesFrom } from '../time/dates.js'
import { roundToMinute } from '../time/units.js'
import { dateAt } from '../time/zones.js'

const DAYS_IN_YEAR = 366

/**
 * Where the day stands: the place's `date`, the `band` that holds now, and the `next` crossing.
 * `next.until` is the change of phase after it. `next` is null deep in polar day or night.
 */
export function sunNow(place, now) {
  const date = dateAt(now, place.timezone)
  const [next, ...later] = crossingsAround(place, date).filter((crossing) => crossing.at > now)
  const until = later.find((crossing) => crossing.phase)?.at ?? null

  return { date, band: bandAt(timeline(place, date), now), next: next ? { ...next, until } : null }
}

/** When a solar day's evening is over. */
export function lastLight(day) {
  return roundToMinute(day.blueEndPM ?? day.endsAt)
}

function outingsOf(day) {
  const { date, sunrise, sunset, goldenEndAM, solarNoon } = day
  return [
    sunrise && { date, side: 'am', until: roundToMinute(goldenEndAM ?? solarNoon) },
    sunset && { date, side: 'pm', until: lastLight(day) },
  ].filter(Boolean)
}

/** The mornings and evenings of a date and of the days on either side, in order. */
export const outingsAround = remember(
  (place, date) => daysAround(place, date).flatMap(outingsOf),
  dayKey
)

/**
 * The morning or evening to talk about: the first whose light is not over, as
 * `{ date, side, until }`. Null when the sun neither rises nor sets today or tomorrow.
 */
export function nextOuting(place, now, sides = ['am', 'pm']) {
  const outings = outingsAround(place, dateAt(now, place.timezone))
  return outings.find(({ side, until }) => sides.includes(side) && until > now) ?? null
}

/** The `event` that will end a solar day's polar night or day, and its calendar `date`. */
export function polarEnd(place, { date, polar }) {
  let day = solarDay(place, addDays(date, 1))
  while (!day.sunrise && !day.sunset) day = solarDay(place, addDays(day.date, 1))
  return {
    event: polar === 'night' ? 'sunrise' : 'sunset',
    date: dateAt(day.sunrise ?? day.sunset, place.timezone),
  }
}

/** The date whose 'sunrise' or 'sunset' comes next. Only at a pole can a year pass without one. */
export function nextDateWith(event, place, now) {
  const today = dateAt(now, place.timezone)
  for (let days = -1; days <= DAYS_IN_YEAR; days++) {
    const day = solarDay(place, addDays(today, days))
    if (day[event] && roundToMinute(day[event]) > now) return day.date
  }
  return null
}

/** The golden band that holds now or comes next, today or tomorrow. Null if there is none. */
export function nextGoldenBand(place, now) {
  const bands = datesFrom(dateAt(now, place.timezone), 2).flatMap(
    (date) => timeline(place, date).bands
  )
  return bands.find((band) => band.phase === 'golden' && band.until > now) ?? null
}
