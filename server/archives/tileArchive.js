import { createReadStream } from 'node:fs'
import { arrayBuffer } from 'node:stream/consumers'

import { PMTiles } from 'pmtiles'

function fileSource(file) {
  return {
    getKey: () => file,
    async getBytes(start, length) {
      return { data: await arrayBuffer(createReadStream(file, { start, end: start + length - 1 })) }
    },
  }
}

/** A PMTiles file, read a tile at a time: one of the whole world is over 100 GB. */
export async function openTileArchive(file) {
  const archive = new PMTiles(fileSource(file))

  async function tile(zoom, column, row) {
    const found = await archive.getZxy(zoom, column, row)
    return found ? Buffer.from(found.data) : null
  }

  try {
    return { header: await archive.getHeader(), metadata: await archive.getMetadata(), tile }
  } catch (cause) {
    throw new Error(`Cannot read ${file} as a PMTiles archive: ${cause.message}`, { cause })
  }
}
