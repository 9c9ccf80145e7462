import { LRUCache } from 'lru-cache'

// A decoded tile of 512 × 512 heights takes 1 MB, and one horizon needs up to 25 of them.
export const MOST_DECODED_TILES = 128

/** Archives leave out the tiles that are all sea. */
export const SEA = { size: 2, heightsM: new Float32Array(4) }
/** A tile beyond the edge of the data. */
export const UNKNOWN = { size: 0 }

/**
 * A source of terrain, which keeps the tiles that it has used most lately.
 *
 * `readTile(zoom, column, row)` gives `{ size, heightsM }`, row by row from the north-west. `id`
 * changes whenever the data does, and `zooms` is `{ lowest, highest }`.
 */
export function createTerrain({ id, credit, zooms, readTile }) {
  const tiles = new LRUCache({
    max: MOST_DECODED_TILES,
    // A slow read that is evicted on the way must still reach the ray that waits for it.
    ignoreFetchAbort: true,
    fetchMethod: (key) => readTile(...key.split('/').map(Number)),
  })
  return { id, credit, zooms, tile: (zoom, column, row) => tiles.fetch(`${zoom}/${column}/${row}`) }
}
