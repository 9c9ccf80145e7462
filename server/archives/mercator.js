// Tiles cut the Web Mercator square into 2^zoom columns and rows, counted from the north-west.

import { RADIANS_PER_DEGREE } from '@rimlight/utils/numbers.js'

// Where the square ends, north and south.
export const HIGHEST_LATITUDE_DEG = 85.05

/** The whole part of `x` and `y` names a position's tile, and the rest is its place in that tile. */
export function tilePoint({ lat, lon }, zoom) {
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE))
  return { x: (lon / 360 + 0.5) * 2 ** zoom, y: (0.5 - northing / (2 * Math.PI)) * 2 ** zoom }
}

/** A column counted on past the antimeridian, as the archive numbers it. */
export function wrapColumn(column, zoom) {
  return (column + 2 ** zoom) % 2 ** zoom
}
