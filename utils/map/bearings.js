// A line of sight follows a great circle, which curves on a flat map. Bearings are in degrees,
// clockwise from true north.

import { RADIANS_PER_DEGREE } from '../numbers.js'
import { EARTH_RADIUS_M } from '../places/geometry.js'

// The curve of a great circle over this distance is too slight to see.
const FIRST_LEG_M = 500
const LEG_GROWTH = 1.3

const sin = (degrees) => Math.sin(degrees * RADIANS_PER_DEGREE)
const cos = (degrees) => Math.cos(degrees * RADIANS_PER_DEGREE)

/** The way to face at `from` in order to look at `to`. */
export function bearingTo(from, to) {
  const east = sin(to.lon - from.lon) * cos(to.lat)
  const north = cos(from.lat) * sin(to.lat) - sin(from.lat) * cos(to.lat) * cos(to.lon - from.lon)
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360
}

/** The shorter turn from one bearing to another: from −180 to 180, and positive if clockwise. */
export function turnBetween(from, to) {
  return ((((to - from) % 360) + 540) % 360) - 180
}

export function degreesApart(first, second) {
  return Math.abs(turnBetween(first, second))
}

/** As `[lon, lat]`. The longitude runs on past ±180°, so that a line stays in one piece. */
export function pointAlong({ lat, lon }, bearing, awayM) {
  const arc = awayM / EARTH_RADIUS_M / RADIANS_PER_DEGREE
  const sinLat = sin(lat) * cos(arc) + cos(lat) * sin(arc) * cos(bearing)
  const eastward = Math.atan2(sin(bearing) * sin(arc) * cos(lat), cos(arc) - sin(lat) * sinLat)
  return [lon + eastward / RADIANS_PER_DEGREE, Math.asin(sinLat) / RADIANS_PER_DEGREE]
}

/** The points of a line of sight, closest together where it starts. */
export function sightLine(from, bearing, lengthM) {
  const distancesM = [0]
  for (let awayM = FIRST_LEG_M; awayM < lengthM; awayM *= LEG_GROWTH) distancesM.push(awayM)
  return [...distancesM, lengthM].map((awayM) => pointAlong(from, bearing, awayM))
}
