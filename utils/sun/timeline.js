import { crossingsAround } from './crossings.js'
import { sunPosition } from './position.js'
import { dayKey } from './solarDay.js'
import { remember } from '../remember.js'
import { clockDay } from '../time/zones.js'

// The phases' lower bounds of +6°, −4° and −6°, as refraction makes them look.
const APPARENT_FLOORS_DEG = { day: 6.14, golden: -3.516, blue: -5.516, night: -Infinity }

// Only for the days near a pole when no crossing tells the phase.
function phaseByElevation(place, instant) {
  const { elevation } = sunPosition(place, instant)
  return Object.keys(APPARENT_FLOORS_DEG).find((phase) => elevation >= APPARENT_FLOORS_DEG[phase])
}

function cutIntoBands(place, date) {
  const { from, until } = clockDay(date, place.timezone)
  const opening = { at: null, side: null, phase: phaseByElevation(place, from) }
  const changes = [opening, ...crossingsAround(place, date).filter((crossing) => crossing.phase)]

  const bands = changes.map(({ at: start, side, phase }, index) => {
    const end = changes[index + 1]?.at ?? null
    return {
      phase,
      side,
      start,
      end,
      from: Math.max(start ?? from, from),
      until: Math.min(end ?? until, until),
    }
  })
  return { date, from, until, bands: bands.filter((band) => band.from < band.until) }
}

/**
 * A clock day cut into bands of 'night', 'blue', 'golden' and 'day'.
 *
 * A band's `from` and `until` are its part of this day. Its `start` and `end` are the crossings
 * themselves, which may lie in another day, and are null when they are further off than that.
 */
export const timeline = remember(cutIntoBands, dayKey)

export function bandAt({ bands }, instant) {
  return bands.find((band) => instant < band.until) ?? bands.at(-1)
}

/**
 * The band that a finger means. A blue hour is a few pixels wide, so a band narrower than the
 * finger takes any tap within `reachMs` of its middle.
 */
export function bandNear(day, instant, reachMs) {
  const distance = (band) => Math.max(band.from - instant, instant - band.until, 0)
  const inReach = (band) =>
    band.until - band.from < 2 * reachMs &&
    Math.abs((band.from + band.until) / 2 - instant) <= reachMs

  const [nearest] = day.bands.filter(inReach).sort((a, b) => distance(a) - distance(b))
  return nearest ?? bandAt(day, instant)
}

export function isGoodLight(phase) {
  return phase === 'golden' || phase === 'blue'
}
