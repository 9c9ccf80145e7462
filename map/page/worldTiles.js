import { toByteArray } from 'base64-js'
import { inflateSync } from 'fflate'

import { WORLD_MAX_ZOOM } from '../../utils/map/coverage'

export const WORLD_SOURCE = {
  type: 'vector',
  tiles: ['world://{z}/{x}/{y}'],
  maxzoom: WORLD_MAX_ZOOM,
}

/** Each tile is a tag of this page, with its address as its id. Open sea has none. */
export async function loadWorldTile({ url }) {
  const tag = document.getElementById(url)
  return { data: tag ? inflateSync(toByteArray(tag.textContent)).buffer : new ArrayBuffer(0) }
}
