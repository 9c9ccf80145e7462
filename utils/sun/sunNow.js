import { crossingsAround } from './crossings.js'
import { solarDay } from './solarDay.js'
import { bandAt, timeline } from './timeline.js'
import { addDays, datesFrom } from '../time/dates.js'
import { HOUR_MS, roundToMinute } from '../time/units.js'
import { dateAt } from '../time/zones.js'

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

function outingsOf({ date, sunrise, sunset, goldenEndAM, blueEndPM, solarNoon }) {
  const solarMidnight = solarNoon + 12 * HOUR_MS
  return [
    sunrise && { date, side: 'am', until: roundToMinute(goldenEndAM ?? solarNoon) },
    sunset && { date, side: 'pm', until: roundToMinute(blueEndPM ?? solarMidnight) },
  ].filter(Boolean)
}

/**
 * The morning or evening to talk about: the first whose light is not over, as
 * `{ date, side, until }`. Null when the sun neither rises nor sets today or tomorrow.
 */
export function nextOuting(place, now, sides = ['am', 'pm']) {
  const yesterday = addDays(dateAt(now, place.timezone), -1)
  const outings = datesFrom(yesterday, 3).flatMap((date) => outingsOf(solarDay(place, date)))
  return outings.find(({ side, until }) => sides.includes(side) && until > now) ?? null
}

/** The `event` that will end a solar day's polar night or day, and its `date`. */
export function polarEnd(place, { date, polar }) {
  let day = solarDay(place, addDays(date, 1))
  while (!day.sunrise && !day.sunset) day = solarDay(place, addDays(day.date, 1))
  return { event: polar === 'night' ? 'sunrise' : 'sunset', date: day.date }
}
