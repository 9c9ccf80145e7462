import { getPosition } from 'suncalc'

// suncalc gives the refracted height of the sun's centre, which is this far under the horizon at
// the official sunset. Adding it gives the upper edge, the last part of the sun that one sees.
export const UPPER_EDGE_DEG = 0.349

/** The sun as seen from a place, in degrees: `azimuth` clockwise from north, and `elevation`. */
export function sunPosition(place, instant) {
  const { azimuth, altitude } = getPosition(new Date(instant), place.lat, place.lon)
  return { azimuth, elevation: altitude }
}
