import { distanceM } from './geometry.js'

// About as far as someone would drive for a sunset.
const NEARBY_M = 100000

export function isNearby(here, place) {
  return distanceM(here, place) <= NEARBY_M
}
