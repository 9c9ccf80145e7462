import { createTerrain, UNKNOWN } from '../../server/horizon/terrain.js'
import { RADIANS_PER_DEGREE } from '../../utils/numbers.js'

// A pixel of about 50 m in the Alps: enough for a skyline, and quick to generate.
const TILE_SIZE_PX = 256
const ZOOM = 11

function positionAt(x, y, zoom) {
  const northing = Math.PI * (1 - (2 * y) / 2 ** zoom)
  return {
    lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE,
    lon: (x / 2 ** zoom) * 360 - 180,
  }
}

/** A tile of the land that `heightAt({ lat, lon })` describes. */
export function generateTile(heightAt, { zoom, column, row, size }) {
  const heightsM = new Float32Array(size * size).map((_, pixel) => {
    const across = ((pixel % size) + 0.5) / size
    const down = (Math.floor(pixel / size) + 0.5) / size
    return heightAt(positionAt(column + across, row + down, zoom))
  })
  return { size, heightsM }
}

/** Terrain from a formula, wherever `covers({ lat, lon })` holds at the middle of a tile. */
export function generatedTerrain({ id, heightAt, covers }) {
  return createTerrain({
    id,
    zooms: { lowest: ZOOM, highest: ZOOM },
    readTile(zoom, column, row) {
      const isCovered = covers(positionAt(column + 0.5, row + 0.5, zoom))
      return isCovered ? generateTile(heightAt, { zoom, column, row, size: TILE_SIZE_PX }) : UNKNOWN
    },
  })
}
