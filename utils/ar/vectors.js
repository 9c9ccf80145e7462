// A direction is a unit vector `[east, north, up]`. A 'worklet' can also run on the UI thread.

import { RADIANS_PER_DEGREE } from '../numbers.js'

export function dot(a, b) {
  'worklet'
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2]
}

export function cross(a, b) {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]]
}

export function unit(vector) {
  const length = Math.hypot(...vector)
  return vector.map((part) => part / length)
}

export function directionOf({ azimuth, elevation }) {
  const [around, above] = [azimuth * RADIANS_PER_DEGREE, elevation * RADIANS_PER_DEGREE]
  return [Math.sin(around) * Math.cos(above), Math.cos(around) * Math.cos(above), Math.sin(above)]
}

/** Adds to a direction's bearing, and leaves its height alone. */
export function turned([east, north, up], clockwiseDeg) {
  'worklet'
  const sine = Math.sin(clockwiseDeg * RADIANS_PER_DEGREE)
  const cosine = Math.cos(clockwiseDeg * RADIANS_PER_DEGREE)
  return [east * cosine + north * sine, north * cosine - east * sine, up]
}
