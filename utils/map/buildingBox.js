// A box is `[west, south, east, north]` in degrees. Across the antimeridian, west is the greater.

import { clamp, RADIANS_PER_DEGREE } from '../numbers.js'
import { EARTH_RADIUS_M } from '../places/geometry.js'

// Some 15,000 buildings in a dense city, which is as many as a phone should be sent at once.
export const LARGEST_BOX_SIDE_M = 3000

const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE

export function boxWidthDeg([west, , east]) {
  return east >= west ? east - west : east - west + 360
}

/** The width is measured where it is greatest, which is nearest the equator. */
export function longestSideM(box) {
  const [, south, , north] = box
  const narrowing = Math.cos(clamp(0, south, north) * RADIANS_PER_DEGREE)
  return Math.max(boxWidthDeg(box) * narrowing, north - south) * METRES_PER_DEGREE
}
