// The sun is in view while its upper edge is above the skyline at its bearing. Visible sunrise is
// the first such moment of the solar day and visible sunset the last, so each is found by walking
// in from its own end of the day until the sun shows.

import { mix, RADIANS_PER_DEGREE } from '../numbers.js'
import { sunPosition, UPPER_EDGE_DEG } from './position.js'
import { solarDay } from './solarDay.js'
import { DAY_MS, SECOND_MS } from '../time/units.js'

// Times the root of the height in metres: how far under level the sea horizon lies.
const SEA_DIP_DEG = 0.0293
// The earth's turning, which is the fastest that the sun ever crosses the sky.
const SUN_DEG_PER_MS = 360 / DAY_MS
// A glint through a notch that is briefer than this may be missed.
const SHORTEST_STEP_MS = 15 * SECOND_MS

/** The height of the skyline at a bearing. The sea hides whatever lies lower than its own edge. */
export function skylineAt(horizon, azimuth) {
  const left = Math.floor(azimuth)
  const heightAt = (degree) => horizon.elevationsDeg[(degree + 360) % 360]
  const terrain = mix(heightAt(left), heightAt(left + 1), azimuth - left)
  return Math.max(terrain, -SEA_DIP_DEG * Math.sqrt(Math.max(horizon.elevationM, 0)))
}

/** Degrees from the skyline up to the sun's upper edge: positive while the sun is in view. */
export function sunClearance(place, horizon, instant) {
  const { azimuth, elevation } = sunPosition(place, instant)
  return elevation + UPPER_EDGE_DEG - skylineAt(horizon, azimuth)
}

// The sun can close on the skyline no faster than by heading straight at its steepest slope.
function fastestApproachDegPerMs({ elevationsDeg }) {
  let steepest = 0
  let previous = elevationsDeg.at(-1)
  for (const elevation of elevationsDeg) {
    steepest = Math.max(steepest, Math.abs(elevation - previous))
    previous = elevation
  }
  const narrowestDegree = Math.cos(Math.max(...elevationsDeg) * RADIANS_PER_DEGREE)
  return SUN_DEG_PER_MS * Math.hypot(1, steepest / narrowestDegree)
}

function edgeBetween(hiddenAt, seenAt, clearanceAt) {
  while (Math.abs(seenAt - hiddenAt) > SECOND_MS) {
    const middle = (hiddenAt + seenAt) / 2
    if (clearanceAt(middle) > 0) seenAt = middle
    else hiddenAt = middle
  }
  return Math.round(seenAt)
}

function firstSight({ from, direction, clearanceAt, approachDegPerMs }) {
  let hiddenAt = from
  let instant = from
  while (Math.abs(instant - from) <= DAY_MS) {
    const clearance = clearanceAt(instant)
    if (clearance > 0) return edgeBetween(hiddenAt, instant, clearanceAt)
    hiddenAt = instant
    instant += direction * Math.max(-clearance / approachDegPerMs, SHORTEST_STEP_MS)
  }
  return null
}

function searchDay(place, { startsAt, endsAt }, horizon) {
  const search = {
    clearanceAt: (instant) => sunClearance(place, horizon, instant),
    approachDegPerMs: fastestApproachDegPerMs(horizon),
  }
  const first = firstSight({ ...search, from: startsAt, direction: 1 })
  const last = firstSight({ ...search, from: endsAt, direction: -1 })

  return {
    visibleSunrise: first === startsAt ? null : first,
    visibleSunset: last === endsAt ? null : last,
    isEverSeen: first !== null,
  }
}

// Kept for as long as solarDay keeps the day.
const searchedDays = new WeakMap()

/** A time is null if the sun is never seen, or is still in view at that end of the day. */
export function visibleTimes(place, date, horizon) {
  const day = solarDay(place, date)
  if (searchedDays.get(day)?.horizon !== horizon) {
    searchedDays.set(day, { horizon, times: searchDay(place, day, horizon) })
  }
  return searchedDays.get(day).times
}
