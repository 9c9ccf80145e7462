import { sunPosition, UPPER_EDGE_DEG } from '../sun/position.js'
import { solarDay } from '../sun/solarDay.js'
import { skylineAt } from '../sun/visibleTimes.js'
import { DAY_MS, HOUR_MS, MINUTE_MS, roundToMinute } from '../time/units.js'

// Time enough for the sun to leave the picture on either side.
const RUN_OUT_MS = 3 * HOUR_MS

/** Where the sun's upper edge stands, which is the part that meets the skyline. */
export function sunEdgeAt(place, at) {
  const { azimuth, elevation } = sunPosition(place, at)
  return { at, azimuth, elevation: elevation + UPPER_EDGE_DEG }
}

function everyMinute(place, middle, reachMs) {
  const start = roundToMinute(middle - reachMs)
  return Array.from({ length: Math.round((2 * reachMs) / MINUTE_MS) + 1 }, (_, minute) =>
    sunEdgeAt(place, start + minute * MINUTE_MS)
  )
}

/** The sun's upper edge at every minute of a solar day. */
export function dayTrack(place, date) {
  return everyMinute(place, solarDay(place, date).solarNoon, DAY_MS / 2)
}

/** The same around a meeting with the skyline, out past its official time. */
export function meetingTrack(place, { at, official }) {
  const apartMs = Math.abs(at - (official.at ?? at))
  return everyMinute(place, at, Math.min(apartMs + RUN_OUT_MS, DAY_MS / 2))
}

/**
 * How long the sun is in view, less any time behind a peak. A minute counts if its middle does, so
 * that the total agrees with the rounded times of visible sunrise and sunset.
 */
export function directSunMs(track, horizon) {
  const clearances = track.map(({ azimuth, elevation }) => elevation - skylineAt(horizon, azimuth))
  const sunny = clearances
    .slice(1)
    .filter((clearance, before) => clearance + clearances[before] > 0)
  return sunny.length * MINUTE_MS
}

/** 'inView', 'behindHills' or 'down'. With no horizon known, the land is taken to be level. */
export function sightOf({ azimuth, elevation }, horizon) {
  const skyline = horizon ? skylineAt(horizon, azimuth) : 0
  if (elevation > skyline) return 'inView'
  return elevation > 0 ? 'behindHills' : 'down'
}
