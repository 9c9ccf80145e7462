// Writes small PMTiles archives (version 3), so that tests and benchmarks read real files.

import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { PbfWriter } from 'pbf'
import { Compression, TileType, zxyToTileId } from 'pmtiles'
import sharp from 'sharp'

import { generateTile } from '../../dev/server/generatedTerrain.mjs'
import { tilePoint, wrapColumn } from '../../server/archives/mercator.js'

const HEADER_BYTES = 127
const WHOLE_WORLD = [-180, -85, 180, 85]

const folder = mkdtempSync(path.join(tmpdir(), 'rimlight-archives-'))
process.on('exit', () => rmSync(folder, { recursive: true }))

function directoryOf(entries, contents) {
  // Offsets count from 1.
  const offsetOf = (bytes) =>
    contents.slice(0, contents.indexOf(bytes)).reduce((sum, earlier) => sum + earlier.length, 1)
  const numbers = [
    entries.length,
    ...entries.map(({ id }, index) => id - (entries[index - 1]?.id ?? 0)),
    // Each entry is a run of one tile.
    ...entries.map(() => 1),
    ...entries.map(({ bytes }) => bytes.length),
    ...entries.map(({ bytes }) => offsetOf(bytes)),
  ]
  const writer = new PbfWriter()
  numbers.forEach((number) => writer.writeVarint(number))
  return writer.finish()
}

function headerOf(sections, { tileType, zooms, bounds }) {
  const header = Buffer.alloc(HEADER_BYTES)
  header.write('PMTiles\x03')
  let offset = HEADER_BYTES
  sections.forEach((section, index) => {
    header.writeUInt32LE(offset, 8 + 16 * index)
    header.writeUInt32LE(section.length, 16 + 16 * index)
    offset += section.length
  })
  header.set([Compression.None, Compression.None, tileType, zooms[0], zooms.at(-1)], 97)
  bounds.forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + 4 * index))
  return header
}

/** Takes `tiles` as `{ zoom, column, row, bytes }`, and returns the file's path. */
export function writeArchive({ tiles = [], metadata = {}, tileType, zooms, bounds = WHOLE_WORLD }) {
  const entries = tiles
    .map(({ zoom, column, row, bytes }) => ({ id: zxyToTileId(zoom, column, row), bytes }))
    .sort((a, b) => a.id - b.id)
  const contents = [...new Set(entries.map(({ bytes }) => bytes))]
  const leafDirectories = Buffer.alloc(0)
  const sections = [
    directoryOf(entries, contents),
    Buffer.from(JSON.stringify(metadata)),
    leafDirectories,
    Buffer.concat(contents),
  ]

  const file = path.join(folder, `${crypto.randomUUID()}.pmtiles`)
  writeFileSync(file, Buffer.concat([headerOf(sections, { tileType, zooms, bounds }), ...sections]))
  return file
}

/** The tile of a position, and those up to `reach` columns and rows from it. */
export function tilesAround(position, zoom, reach) {
  const { x, y } = tilePoint(position, zoom)
  const shifts = Array.from({ length: 2 * reach + 1 }, (_, index) => index - reach)
  return shifts.flatMap((across) =>
    shifts.map((down) => ({
      zoom,
      column: wrapColumn(Math.floor(x) + across, zoom),
      row: Math.floor(y) + down,
    }))
  )
}

function encodeTerrarium({ size, heightsM }) {
  const pixels = Buffer.alloc(3 * heightsM.length)
  heightsM.forEach((heightM, pixel) => pixels.writeUInt16BE(Math.round(heightM) + 32768, 3 * pixel))
  return sharp(pixels, { raw: { width: size, height: size, channels: 3 } })
    .webp({ lossless: true, effort: 1 })
    .toBuffer()
}

/** The land that `heightAt` describes on these `tiles`. Like a real archive, it leaves out the sea. */
export async function writeTerrain({ heightAt, tiles, size = 256, bounds }) {
  const land = []
  for (const tile of tiles) {
    const heights = generateTile(heightAt, { ...tile, size })
    if (heights.heightsM.some(Boolean))
      land.push({ ...tile, bytes: await encodeTerrarium(heights) })
  }
  const zooms = tiles.map(({ zoom }) => zoom).sort((a, b) => a - b)
  return writeArchive({ tiles: land, tileType: TileType.Webp, zooms, bounds })
}
