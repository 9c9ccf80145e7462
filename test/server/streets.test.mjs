import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { VectorTile } from '@mapbox/vector-tile'
import GeoJSONVT from 'geojson-vt'
import { PbfReader } from 'pbf'
import { TileType } from 'pmtiles'
import vectorTiles from 'vt-pbf'

import { sampleStreets } from '../../dev/server/sampleStreets.mjs'
import { buildingsIn } from '../../server/streets/buildings.js'
import { openStreets } from '../../server/streets/streetsArchive.js'
import { tilesAround, writeArchive } from '../support/archives.mjs'
import { startServer } from '../support/server.mjs'

const BASEMAP = {
  tileType: TileType.Mvt,
  zooms: [0, 15],
  metadata: { vector_layers: [{ id: 'buildings' }] },
}
// Every building stands on this parallel, each at a longitude of its own.
const LAT = 51.5

function ring(lon, half = 0.0003) {
  const [west, south, east, north] = [lon - half, LAT - half, lon + half, LAT + half]
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ]
}

const block = (...coordinates) => ({ type: 'Polygon', coordinates })

const FEATURES = [
  [block(ring(0)), { height: 30 }],
  [block(ring(0.001)), { height: 12.5 }],
  [block(ring(0.002)), {}],
  [block(ring(0.003)), { height: 4, layer: -1 }],
  [{ type: 'Point', coordinates: [0.004, LAT] }, { kind: 'address' }],
  [block(ring(0.005), ring(0.005, 0.0001)), { height: 20 }],
  [block(ring(0.006)), { kind: 'building_part', height: 90 }],
  [block(ring(0.006)), { kind: 'building_part' }],
  [block(ring(179.999)), { height: 7 }],
  [block(ring(-179.999)), { height: 8 }],
].map(([geometry, properties], index) => ({ type: 'Feature', id: index + 1, geometry, properties }))

function writeStreets() {
  const index = new GeoJSONVT({ type: 'FeatureCollection', features: FEATURES }, { maxZoom: 15 })
  const tiles = [0, 180]
    .flatMap((lon) => tilesAround({ lat: LAT, lon }, 15, 1))
    .flatMap((tile) => {
      const buildings = index.getTile(tile.zoom, tile.column, tile.row)
      return buildings ? { ...tile, bytes: vectorTiles.fromGeojsonVt({ buildings }) } : []
    })
  return writeArchive({ ...BASEMAP, tiles })
}

const server = await startServer({ streets: await openStreets(writeStreets()) })
const bare = await startServer()
after(() => Promise.all([server.close(), bare.close()]))

async function buildingsBetween(west, east) {
  const reply = await server.get(`/buildings?bbox=${[west, LAT - 0.001, east, LAT + 0.001]}`)
  return (await reply.json()).features
}

const buildingsAt = (lon) => buildingsBetween(lon - 0.0002, lon + 0.0002)
const heightsOf = (features) => features.map(({ properties }) => properties.heightM)
const layersOf = (bytes) => Object.keys(new VectorTile(new PbfReader(bytes)).layers)

test('a box gives the building that touches it, with its height, and not its neighbours', async () => {
  assert.deepEqual(heightsOf(await buildingsAt(0.001)), [12.5])
})

test('a footprint comes back where it stands, to within a metre', async () => {
  const [{ geometry }] = await buildingsAt(0.001)
  const corners = (points) => new Set(points.map((point) => `${point.map((n) => n.toFixed(5))}`))

  assert.deepEqual(corners(geometry.coordinates[0]), corners(ring(0.001)))
})

test('a building of unknown height has a null one', async () => {
  assert.deepEqual(heightsOf(await buildingsAt(0.002)), [null])
})

test('a building under the ground is left out', async () => {
  assert.deepEqual(await buildingsAt(0.003), [])
})

test('an address point is left out', async () => {
  assert.deepEqual(await buildingsAt(0.004), [])
})

test('a courtyard stays a hole', async () => {
  const [{ geometry }] = await buildingsAt(0.005)

  assert.deepEqual([geometry.type, geometry.coordinates.length], ['Polygon', 2])
})

test('a part of a building counts only if it has a height', async () => {
  assert.deepEqual(heightsOf(await buildingsAt(0.006)), [90])
})

test('a building on the edge of a tile keeps both its pieces, under one id', async () => {
  const ids = (await buildingsAt(0)).map(({ id }) => id)

  assert.deepEqual(ids, [1, 1])
})

test('a box across the antimeridian gives the buildings on both sides', async () => {
  assert.deepEqual(heightsOf(await buildingsBetween(179.99, -179.99)), [7, 8])
})

test('a box beyond the archive has no buildings', async () => {
  assert.deepEqual(await buildingsAt(20), [])
})

for (const [bbox, message] of [
  ['0,51,0.1,51.01', /at most 3000 m/],
  ['-180,-85,180,85', /at most 3000 m/],
  ['0.01,51,0,51.01', /from west to east/],
  ['0,51.01,0.01,51', /south before north/],
  ['-180,89.999,180,90', /latitudes/],
  ['181,0,181.01,0.01', /longitudes/],
  ['0,51,0.01', /four numbers/],
  [',,,', /four numbers/],
  ['a,b,c,d', /four numbers/],
]) {
  test(`the box ${bbox} is refused, with the reason`, async () => {
    const reply = await server.get(`/buildings?bbox=${bbox}`)

    assert.equal(reply.status, 400)
    assert.match((await reply.json()).message, message)
  })
}

test('a tile of the archive is served as a vector tile', async () => {
  const reply = await server.get('/tiles/15/16384/10897')

  assert.equal(reply.headers.get('content-type'), 'application/vnd.mapbox-vector-tile')
  assert.deepEqual(layersOf(await reply.arrayBuffer()), ['buildings'])
})

for (const [tile, status] of [
  ['15/1/1', 404],
  ['16/32768/21794', 404],
  ['3/8/0', 404],
  ['99/0/0', 400],
  ['15/-1/0', 400],
]) {
  test(`the tile ${tile} gets a ${status}`, async () => {
    assert.equal((await server.get(`/tiles/${tile}`)).status, status)
  })
}

test('a server with no street archive has no tiles', async () => {
  assert.equal((await bare.get('/tiles/15/16384/10897')).status, 404)
})

test('a server with no street archive has no buildings', async () => {
  const reply = await bare.get('/buildings?bbox=0,51.49,0.01,51.51')

  assert.deepEqual(await reply.json(), { type: 'FeatureCollection', features: [] })
})

test('opening terrain as streets says what is wrong', () => {
  const file = writeArchive({ tileType: TileType.Webp, zooms: [0, 15] })

  return assert.rejects(openStreets(file), /is not a Protomaps basemap/)
})

test('opening a basemap that stops short of its buildings says so', () => {
  const file = writeArchive({ ...BASEMAP, zooms: [0, 14] })

  return assert.rejects(openStreets(file), /stops at zoom 14/)
})

test('the sample streets have the layers that the map draws', async () => {
  const layers = layersOf(await sampleStreets().tile(15, 5237, 12666))

  assert.deepEqual(layers, ['earth', 'landuse', 'water', 'buildings', 'roads', 'places'])
})

test('the sample streets hold all 13,896 of their buildings', async () => {
  const buildings = await buildingsIn(sampleStreets(), [-122.47, 37.75, -122.43, 37.78])

  assert.equal(buildings.length, 13896)
})
