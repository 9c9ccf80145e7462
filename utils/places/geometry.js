import { RADIANS_PER_DEGREE, roundTo } from '../numbers.js'

export const EARTH_RADIUS_M = 6371000

/** Along the surface of the earth, by the haversine formula. */
export function distanceM(from, to) {
  const haversine = (degrees) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2
  const cosine = (degrees) => Math.cos(degrees * RADIANS_PER_DEGREE)
  const arc =
    haversine(to.lat - from.lat) + cosine(from.lat) * cosine(to.lat) * haversine(to.lon - from.lon)
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(Math.sqrt(arc), 1))
}

/** To about a kilometre, which is all that the backend needs for weather or a town's name. */
export function roughPosition({ lat, lon }) {
  return { lat: roundTo(lat, 2), lon: roundTo(lon, 2) }
}

/** To about a metre. It names whatever belongs to one exact spot. */
export function positionKey({ lat, lon }) {
  return `${roundTo(lat, 5)},${roundTo(lon, 5)}`
}
