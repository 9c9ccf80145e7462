import { deflateSync } from 'fflate'
import GeoJSONVT from 'geojson-vt'
import vtPbf from 'vt-pbf'

import { WORLD_MAX_ZOOM } from '../../utils/map/coverage.js'

// Twice the usual grid, which puts a town within 40 m of its place at the last zoom.
const EXTENT = 8192

const tileIndex = (geoJson) => new GeoJSONVT(geoJson, { extent: EXTENT, tolerance: 6 })

function encodeTile(indexes, zoom, x, y) {
  const layers = Object.entries(indexes)
    .map(([name, index]) => [name, index.getTile(zoom, x, y)])
    .filter(([, tile]) => tile?.features.length > 0)
  if (layers.length === 0) return null

  const tile = vtPbf.fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT })
  return deflateSync(tile, { level: 9 })
}

/** Every vector tile of the world that is not open sea, as `{ path: 'z/x/y', bytes }`, deflated. */
export function* worldTiles(shapes, towns) {
  const shapeIndexes = Object.entries(shapes).map(([name, shape]) => [name, tileIndex(shape)])

  for (let zoom = 0; zoom <= WORLD_MAX_ZOOM; zoom++) {
    // The last zoom's tiles also serve all the closer ones.
    const features = towns.filter(
      ({ properties }) => zoom === WORLD_MAX_ZOOM || properties.firstZoom <= zoom
    )
    const indexes = {
      ...Object.fromEntries(shapeIndexes),
      towns: tileIndex({ type: 'FeatureCollection', features }),
    }
    for (let x = 0; x < 2 ** zoom; x++) {
      for (let y = 0; y < 2 ** zoom; y++) {
        const bytes = encodeTile(indexes, zoom, x, y)
        if (bytes) yield { path: `${zoom}/${x}/${y}`, bytes }
      }
    }
  }
}
