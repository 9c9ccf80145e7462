import { TileType } from 'pmtiles'

import { BUILDINGS_ZOOM } from './buildings.js'
import { openTileArchive } from '../archives/tileArchive.js'

export const STREETS_CREDIT = {
  subject: 'streets',
  name: '© OpenStreetMap contributors',
  licence: 'ODbL',
  url: 'https://www.openstreetmap.org/copyright',
}

/** A Protomaps basemap. Its `tile(zoom, column, row)` gives a vector tile's bytes, or null. */
export async function openStreets(file) {
  const { header, metadata, tile } = await openTileArchive(file)
  const hasBuildings = metadata.vector_layers?.some((layer) => layer.id === 'buildings')

  if (header.tileType !== TileType.Mvt || !hasBuildings) {
    throw new Error(`${file} is not a Protomaps basemap: it has no vector layer of buildings`)
  }
  if (header.maxZoom < BUILDINGS_ZOOM) {
    throw new Error(`${file} stops at zoom ${header.maxZoom}, but buildings need ${BUILDINGS_ZOOM}`)
  }
  return { credit: STREETS_CREDIT, tile }
}
