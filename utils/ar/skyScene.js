// What Sun Path draws for a date, as directions. It is worked out once, so that a turn of the phone
// only has to project it.

import { mix, RADIANS_PER_DEGREE } from '../numbers.js'
import { directionOf, dot } from './vectors.js'
import { sunPosition } from '../sun/position.js'
import { sunEvent } from '../sun/sunEvent.js'
import { timeline } from '../sun/timeline.js'
import { visibleEvent } from '../sun/visibleEvent.js'
import { skylineAt } from '../sun/visibleTimes.js'
import { visibleText } from '../text/sunText.js'
import { HOUR_MS, MINUTE_MS } from '../time/units.js'
import { clockDay } from '../time/zones.js'

// The sun moves 2.5° in this time, over which its arc looks straight.
const ARC_STEP_MS = 10 * MINUTE_MS
// The level is a straight line on screen, so it needs few points.
const LEVEL_STEP_DEG = 10
const COMPASS_STEP_DEG = 45
// An hour this close to the sun, a sunrise or a sunset keeps its dot, but its label would clash.
const CROWDED_DEG = 5

const sunDirection = (place, instant) => directionOf(sunPosition(place, instant))

const bearingsEvery = (stepDeg) => Array.from({ length: 360 / stepDeg }, (_, i) => i * stepDeg)

function ring(stepDeg, elevationAt) {
  return [...bearingsEvery(stepDeg), 0].map((azimuth) =>
    directionOf({ azimuth, elevation: elevationAt(azimuth) })
  )
}

function arc(place, { from, until }) {
  const steps = Math.ceil((until - from) / ARC_STEP_MS)
  return Array.from({ length: steps + 1 }, (_, step) =>
    sunDirection(place, mix(from, until, step / steps))
  )
}

/** A list of lines for each phase of the sun's arc, for the `level`, and for the `ridge` if known. */
export function skyLines({ place, horizon }, date) {
  const { bands } = timeline(place, date)
  const arcsOf = (phase) =>
    bands.filter((band) => band.phase === phase).map((band) => arc(place, band))

  return {
    level: [ring(LEVEL_STEP_DEG, () => 0)],
    ridge: horizon ? [ring(1, (azimuth) => skylineAt(horizon, azimuth))] : [],
    night: arcsOf('night'),
    day: arcsOf('day'),
    blue: arcsOf('blue'),
    golden: arcsOf('golden'),
  }
}

function markOnArc(place, { kind, at, label }) {
  return { key: `${kind} ${at}`, kind, direction: sunDirection(place, at), label }
}

function eventMarks(site, date, side, format) {
  const { timezone } = site.place
  const { kind, at } = sunEvent(site, date, side)
  const visible = visibleEvent(site, date, side)
  const marks = []

  if (at) {
    const label = `${format.t(`sun.short.${kind}`)} ${format.time(at, timezone, date)}`
    marks.push(markOnArc(site.place, { kind: 'official', at, label }))
  }
  if (visible.state === 'hills') {
    const label = visibleText(visible, { timezone, date }, format)
    marks.push(markOnArc(site.place, { kind: 'visible', at: visible.at, label }))
  }
  return marks
}

function hourMarks(place, date, format) {
  const { from, until } = clockDay(date, place.timezone)
  const marks = []
  for (let at = from; at < until; at += HOUR_MS) {
    marks.push(markOnArc(place, { kind: 'hour', at, label: format.time(at, place.timezone) }))
  }
  return marks
}

function compassMarks(format) {
  return bearingsEvery(COMPASS_STEP_DEG).map((azimuth) => ({
    key: `compass ${azimuth}`,
    kind: 'compass',
    direction: directionOf({ azimuth, elevation: 0 }),
    label: format.compassPoint(azimuth),
  }))
}

/**
 * Each mark is `{ key, kind, direction, label }`. The kinds are 'compass', 'hour', and the
 * 'official' and 'visible' sunrise and sunset.
 */
export function skyMarks(site, { date, now }, format) {
  const events = ['am', 'pm'].flatMap((side) => eventMarks(site, date, side, format))
  const taken = [sunDirection(site.place, now), ...events.map(({ direction }) => direction)]
  const isCrowded = ({ direction }) =>
    taken.some((other) => dot(direction, other) > Math.cos(CROWDED_DEG * RADIANS_PER_DEGREE))
  const hours = hourMarks(site.place, date, format).map((mark) =>
    isCrowded(mark) ? { ...mark, label: null } : mark
  )
  return [...compassMarks(format), ...hours, ...events]
}
