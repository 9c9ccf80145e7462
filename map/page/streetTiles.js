// The page has no network, so it asks the app for each street tile.

import { toByteArray } from 'base64-js'
import { MercatorCoordinate } from 'maplibre-gl'

import { tellApp } from './bridge'
import { STREETS_MAX_ZOOM, STREETS_MIN_ZOOM } from '../../utils/map/coverage'

export const STREETS_SOURCE = {
  type: 'vector',
  tiles: ['streets://{z}/{x}/{y}'],
  minzoom: STREETS_MIN_ZOOM,
  maxzoom: STREETS_MAX_ZOOM,
}

const replies = new EventTarget()

export function receiveTile(reply) {
  replies.dispatchEvent(new CustomEvent(reply.path, { detail: reply }))
}

function askForTile(path) {
  return new Promise((resolve) => {
    replies.addEventListener(path, ({ detail }) => resolve(detail), { once: true })
    tellApp('needTile', path)
  })
}

export async function loadStreetTile({ url }) {
  const { status, base64 = '' } = await askForTile(url.replace('streets://', ''))
  // After an error, MapLibre keeps showing a coarser tile if it has one.
  if (status === 'failed') throw new Error(`The app could not fetch ${url}`)
  return { data: toByteArray(base64).buffer }
}

export async function hasStreetsAt(position) {
  const { x, y } = MercatorCoordinate.fromLngLat(position)
  const tileOf = (share) => Math.floor(share * 2 ** STREETS_MAX_ZOOM)
  const { status } = await askForTile(`${STREETS_MAX_ZOOM}/${tileOf(x)}/${tileOf(y)}`)
  return status === 'ok'
}

/** A tile that failed is no fault of the page's. It is asked for again when the map next moves. */
export function retryFailedStreets(map) {
  const failedIds = []

  map.on('error', ({ sourceId, tile, error }) => {
    if (sourceId === 'streets' && tile) failedIds.push(tile.tileID.canonical)
    else console.error(error)
  })
  map.on('moveend', () => {
    // Refreshing the whole source would leave a failed tile loading for ever.
    if (map.getSource('streets')) map.refreshTiles('streets', failedIds.splice(0))
  })
}
