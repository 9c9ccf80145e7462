// The horizon at a bearing is the steepest line of sight to the ground along it: the greatest
// atan((ground − own height) / distance) from 1 to 20 km. Each of 360 rays walks out across the
// terrain's tiles, and holds only the one that it is on.

import { pointAlong } from '@rimlight/utils/map/bearings.js'
import { clamp, mix, RADIANS_PER_DEGREE, roundTo } from '@rimlight/utils/numbers.js'
import { EARTH_RADIUS_M } from '@rimlight/utils/places/geometry.js'
import { FURTHEST_GROUND_M, NEAREST_GROUND_M } from '@rimlight/utils/skyline/range.js'

import { UNKNOWN } from './terrain.js'
import { tilePoint, wrapColumn } from '../archives/mercator.js'

// The grid of the surveys that cover the whole world. Longer steps jump over sharp crests.
const STEP_M = 30
const TILE_SIZE_PX = 512
// From further north or south, a ray could leave the square that tiles cover.
const HIGHEST_PLACE_DEG = 84.8

/** The zoom whose pixels are nearest one step wide. Tiles shrink toward the poles. */
function zoomAt(lat, { lowest, highest }) {
  const parallelM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE)
  return clamp(Math.round(Math.log2(parallelM / (TILE_SIZE_PX * STEP_M))), lowest, highest)
}

/** A ray's start, middle and end. Its columns count on past 180°, so that it stays in one piece. */
function rayPoints(place, bearing, zoom) {
  return [0, FURTHEST_GROUND_M / 2, FURTHEST_GROUND_M].map((distanceM) => {
    const [lon, lat] = pointAlong(place, bearing, distanceM)
    return tilePoint({ lat, lon }, zoom)
  })
}

// A line of sight curves on the map, by 150 m at 78°N. The parabola through its start, middle and
// end follows it to within a metre, and spares each step the trigonometry.
function alongParabola(start, middle, end, share) {
  return mix(start, end, share) + 4 * share * (1 - share) * (middle - (start + end) / 2)
}

/** Between the four nearest pixels. `across` and `down` run from 0 to 1 over the tile. */
function heightIn({ size, heightsM }, across, down) {
  const x = clamp(across * size - 0.5, 0, size - 1)
  const y = clamp(down * size - 0.5, 0, size - 1)
  const left = Math.min(Math.floor(x), size - 2)
  const top = Math.min(Math.floor(y), size - 2)
  const upper = top * size + left
  const lower = upper + size
  return mix(
    mix(heightsM[upper], heightsM[upper + 1], x - left),
    mix(heightsM[lower], heightsM[lower + 1], x - left),
    y - top
  )
}

/** Rise over distance, or null if the ray leaves the data. */
async function steepestSlope(tileAt, [start, middle, end], ownHeightM) {
  let steepest = -Infinity
  let column, row, tile

  for (let distanceM = NEAREST_GROUND_M; distanceM <= FURTHEST_GROUND_M; distanceM += STEP_M) {
    const x = alongParabola(start.x, middle.x, end.x, distanceM / FURTHEST_GROUND_M)
    const y = alongParabola(start.y, middle.y, end.y, distanceM / FURTHEST_GROUND_M)
    if (Math.floor(x) !== column || Math.floor(y) !== row) {
      column = Math.floor(x)
      row = Math.floor(y)
      tile = await tileAt(column, row)
      if (tile === UNKNOWN) return null
    }
    steepest = Math.max(steepest, (heightIn(tile, x - column, y - row) - ownHeightM) / distanceM)
  }
  return steepest
}

/**
 * `{ elevationM, elevationsDeg }`, clockwise from north. Null unless the terrain is known all
 * round, since a gap would read as an open horizon.
 */
export async function traceHorizon(terrain, place) {
  if (Math.abs(place.lat) > HIGHEST_PLACE_DEG) return null

  const zoom = zoomAt(place.lat, terrain.zooms)
  const tileAt = (column, row) => terrain.tile(zoom, wrapColumn(column, zoom), row)
  const { x, y } = tilePoint(place, zoom)
  const ownTile = await tileAt(Math.floor(x), Math.floor(y))
  if (ownTile === UNKNOWN) return null
  const ownHeightM = heightIn(ownTile, x % 1, y % 1)

  // The rays set out together, so that their tiles are decoded side by side.
  const slopes = await Promise.all(
    Array.from({ length: 360 }, (_, bearing) =>
      steepestSlope(tileAt, rayPoints(place, bearing, zoom), ownHeightM)
    )
  )
  if (slopes.includes(null)) return null

  const elevationsDeg = slopes.map((slope) => roundTo(Math.atan(slope) / RADIANS_PER_DEGREE, 2))
  return { elevationM: Math.round(ownHeightM), elevationsDeg }
}
