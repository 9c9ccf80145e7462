import { VectorTile, VectorTileFeature } from '@mapbox/vector-tile'
import { boxWidthDeg } from '@rimlight/utils/map/buildingBox.js'
import { roundTo } from '@rimlight/utils/numbers.js'
import { PbfReader } from 'pbf'

import { tilePoint, wrapColumn } from '../archives/mercator.js'

// Below this zoom, the basemap merges neighbouring buildings and rounds their heights.
export const BUILDINGS_ZOOM = 15
// About 10 cm, which is finer than a tile's own grid.
const DEGREE_DECIMALS = 6

function heightOf({ height }) {
  return Number.isFinite(height) && height > 0 ? roundTo(height, 1) : null
}

// The layer also holds address points and car parks underground. A part of a building lies inside
// its outline, so it only adds something if it has a height.
function standsAboveGround({ type, properties }) {
  if (VectorTileFeature.types[type] !== 'Polygon' || properties.layer < 0) return false
  return properties.kind !== 'building_part' || heightOf(properties) !== null
}

function touches(feature, { column, row }, { topLeft, bottomRight }) {
  const [left, top, right, bottom] = feature.bbox().map((units) => units / feature.extent)
  return (
    column + right >= topLeft.x &&
    column + left <= bottomRight.x &&
    row + bottom >= topLeft.y &&
    row + top <= bottomRight.y
  )
}

function rounded(nested) {
  return Array.isArray(nested) ? nested.map(rounded) : roundTo(nested, DEGREE_DECIMALS)
}

async function buildingsOfTile(streets, tile, area) {
  const column = wrapColumn(tile.column, BUILDINGS_ZOOM)
  const bytes = await streets.tile(BUILDINGS_ZOOM, column, tile.row)
  const layer = bytes && new VectorTile(new PbfReader(bytes)).layers.buildings
  if (!layer) return []

  return Array.from({ length: layer.length }, (_, index) => layer.feature(index))
    .filter((feature) => standsAboveGround(feature) && touches(feature, tile, area))
    .map((feature) => {
      const { geometry } = feature.toGeoJSON(column, tile.row, BUILDINGS_ZOOM)
      return {
        type: 'Feature',
        id: feature.id,
        geometry: { type: geometry.type, coordinates: rounded(geometry.coordinates) },
        properties: { heightM: heightOf(feature.properties) },
      }
    })
}

/**
 * The buildings that touch a box, as GeoJSON features. One that crosses the edge of a tile comes
 * in overlapping pieces with the same `id`.
 */
export async function buildingsIn(streets, box) {
  const [west, south, , north] = box
  const topLeft = tilePoint({ lat: north, lon: west }, BUILDINGS_ZOOM)
  const bottomRight = tilePoint({ lat: south, lon: west + boxWidthDeg(box) }, BUILDINGS_ZOOM)

  const byTile = []
  for (let row = Math.floor(topLeft.y); row < bottomRight.y; row++) {
    for (let column = Math.floor(topLeft.x); column < bottomRight.x; column++) {
      byTile.push(await buildingsOfTile(streets, { column, row }, { topLeft, bottomRight }))
    }
  }
  return byTile.flat()
}
