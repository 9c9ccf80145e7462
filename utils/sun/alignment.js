// In a day the sun keeps to nearly one declination: its angle north or south of the equator. A
// point on the skyline has a declination too, and the sun can only pass through it on the days when
// the two agree. So the year is sifted by declination, and only those few days are worked out in full.

import { degreesApart } from '../map/bearings.js'
import { RADIANS_PER_DEGREE } from '../numbers.js'
import { sunPosition, UPPER_EDGE_DEG } from './position.js'
import { solarDay } from './solarDay.js'
import { sunEvent } from './sunEvent.js'
import { visibleEvent } from './visibleEvent.js'
import { skylineAt } from './visibleTimes.js'
import { addDays, datesFrom } from '../time/dates.js'
import { DAY_MS } from '../time/units.js'

// Two widths of the sun. Up to 78° of latitude, no sunset moves more than twice this in a day.
const TOLERANCE_DEG = 1
const DAYS_AHEAD = 366

// The sifting ignores refraction (up to 0.5°) and the sun's drift since noon (up to 0.2°).
const SIFTING_MARGIN_DEG = 0.9
// From here, the sun's elevation is its declination.
const NORTH_POLE = { lat: 90, lon: 0 }
const SOLSTICES = ['06-21', '12-21']

function skylineDeclination({ place, horizon }, azimuth) {
  const skyline = horizon ? skylineAt(horizon, azimuth) : 0
  const height = (skyline - UPPER_EDGE_DEG) * RADIANS_PER_DEGREE
  const latitude = place.lat * RADIANS_PER_DEGREE
  const northward = Math.cos(height) * Math.cos(azimuth * RADIANS_PER_DEGREE)
  const sine = Math.sin(latitude) * Math.sin(height) + Math.cos(latitude) * northward
  return Math.asin(sine) / RADIANS_PER_DEGREE
}

function likelyDates(site, bearing, firstDate) {
  // The skyline is straight between whole degrees, so these span all of it within the tolerance.
  const declinations = [-1, 0, 1, 2].map((aside) =>
    skylineDeclination(site, Math.floor(bearing) + aside)
  )
  const lowest = Math.min(...declinations) - SIFTING_MARGIN_DEG
  const highest = Math.max(...declinations) + SIFTING_MARGIN_DEG
  const { solarNoon } = solarDay(site.place, firstDate)

  return datesFrom(firstDate, DAYS_AHEAD).filter((_, day) => {
    const declination = sunPosition(NORTH_POLE, solarNoon + day * DAY_MS).elevation
    return declination >= lowest && declination <= highest
  })
}

/** A sunrise or sunset as it is seen: on the skyline if one is known. `at` is null if there is none. */
export function seenEvent(site, date, side) {
  const official = sunEvent(site, date, side)
  const visible = visibleEvent(site, date, side)
  const { at, azimuth } = site.horizon && visible.state !== 'open' ? visible : official
  return { date, kind: official.kind, at, azimuth }
}

function runsOfDays(events) {
  const runs = []
  for (const event of events) {
    const run = runs.at(-1)
    if (run?.at(-1).date === addDays(event.date, -1)) run.push(event)
    else runs.push([event])
  }
  return runs
}

/**
 * When in the year from `firstDate` the sun rises or sets on a bearing, in order. Each alignment is
 * a run of days from `firstDate` to `lastDate`, with the `date`, `kind` and `at` of its closest one.
 */
export function findAlignments(site, bearing, firstDate) {
  const dates = likelyDates(site, bearing, firstDate)
  const missOf = (event) => degreesApart(event.azimuth, bearing)
  const closer = (best, event) => (missOf(event) < missOf(best) ? event : best)
  const alignedEvents = (side) =>
    dates
      .map((date) => seenEvent(site, date, side))
      .filter((event) => event.at && missOf(event) <= TOLERANCE_DEG)

  return ['am', 'pm']
    .flatMap((side) => runsOfDays(alignedEvents(side)))
    .map((run) => ({ ...run.reduce(closer), firstDate: run[0].date, lastDate: run.at(-1).date }))
    .sort((first, second) => first.at - second.at)
}

/**
 * For a bearing beyond the sun's reach: the `kind` of event on its side of the sky, and the
 * bearings `from` and `to` that it keeps between. Null where that is not the reason.
 */
export function missedRange(site, bearing, date) {
  const side = bearing < 180 ? 'am' : 'pm'
  const extremes = SOLSTICES.map((day) => seenEvent(site, `${date.slice(0, 4)}-${day}`, side))
  if (extremes.some((event) => !event.at)) return null

  const [from, to] = extremes.map((event) => event.azimuth).sort((first, second) => first - second)
  return bearing < from || bearing > to ? { kind: extremes[0].kind, from, to } : null
}
