import { hash } from 'node:crypto'

import { TileType } from 'pmtiles'
import sharp from 'sharp'

import { createTerrain, SEA, UNKNOWN } from './terrain.js'
import { tilePoint } from '../archives/mercator.js'
import { openTileArchive } from '../archives/tileArchive.js'

// Coarser tiles flatten the peaks. With only finer ones, a horizon would not fit in the cache.
const NEEDED_ZOOM = 10
// Terrarium adds this to every height, so that none is negative.
const TERRARIUM_OFFSET_M = 32768

const CREDIT = {
  subject: 'terrain',
  name: '© Mapterhorn',
  licence: 'Open data',
  url: 'https://mapterhorn.com/attribution',
}

async function decodeTerrarium(image) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true })
  const heightsM = new Float32Array(info.width * info.height)
  for (let pixel = 0; pixel < heightsM.length; pixel++) {
    const red = pixel * info.channels
    heightsM[pixel] = data[red] * 256 + data[red + 1] + data[red + 2] / 256 - TERRARIUM_OFFSET_M
  }
  return { size: info.width, heightsM }
}

function isWithinBounds(header, zoom, column, row) {
  const topLeft = tilePoint({ lat: header.maxLat, lon: header.minLon }, zoom)
  const bottomRight = tilePoint({ lat: header.minLat, lon: header.maxLon }, zoom)
  return (
    column + 1 > topLeft.x && column < bottomRight.x && row + 1 > topLeft.y && row < bottomRight.y
  )
}

/** A PMTiles archive of heights in the Terrarium encoding. */
export async function openTerrain(file) {
  const { header, metadata, tile } = await openTileArchive(file)
  const { encoding = 'terrarium' } = metadata

  if (![TileType.Webp, TileType.Png].includes(header.tileType) || encoding !== 'terrarium') {
    throw new Error(`${file} is not terrain: it must hold WebP or PNG tiles in Terrarium encoding`)
  }
  if (header.minZoom > NEEDED_ZOOM || header.maxZoom < NEEDED_ZOOM) {
    throw new Error(
      `${file} has zooms ${header.minZoom} to ${header.maxZoom}, but horizons need ${NEEDED_ZOOM}`
    )
  }

  return createTerrain({
    id: hash('sha1', JSON.stringify(header)),
    credit: CREDIT,
    zooms: { lowest: header.minZoom, highest: header.maxZoom },
    async readTile(zoom, column, row) {
      const image = await tile(zoom, column, row)
      if (image) return decodeTerrarium(image)
      return isWithinBounds(header, zoom, column, row) ? SEA : UNKNOWN
    },
  })
}
