import assert from 'node:assert/strict'
import { test } from 'node:test'

import { TileType } from 'pmtiles'

import { createTerrain, MOST_DECODED_TILES, SEA } from '../../server/horizon/terrain.js'
import { openTerrain } from '../../server/horizon/terrainArchive.js'
import { traceHorizon } from '../../server/horizon/trace.js'
import { RADIANS_PER_DEGREE } from '../../utils/numbers.js'
import { distanceM } from '../../utils/places/geometry.js'
import { INNSBRUCK, LISBON, LONGYEARBYEN, SYDNEY } from '../fixtures/places.js'
import { tilesAround, writeArchive, writeTerrain } from '../support/archives.mjs'

const METRES_PER_DEGREE = 111195
const MESA_RADIUS_M = 400

function moved({ lat, lon }, { eastM = 0, northM = 0 }) {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lon: lon + eastM / METRES_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE),
  }
}

/** A sea with one flat-topped island, 500 m high. */
const mesaAt = (centre) => (position) => (distanceM(centre, position) < MESA_RADIUS_M ? 500 : 0)
const angleToMesaDeg = (awayM) => Math.atan(500 / (awayM - MESA_RADIUS_M)) / RADIANS_PER_DEGREE

async function horizonOver(heightAt, place, { landAround = place, bounds } = {}) {
  const file = await writeTerrain({ heightAt, tiles: tilesAround(landAround, 10, 1), bounds })
  return traceHorizon(await openTerrain(file), place)
}

// The pixels of these archives are over 100 m wide, which blurs the island's edge.
function assertNear(actual, expected) {
  assert.ok(Math.abs(actual - expected) < 0.1, `${actual}° should be ${expected}°`)
}

function seaThatCountsReads() {
  const reads = []
  function readTile(...tile) {
    reads.push(tile)
    return SEA
  }
  return { reads, terrain: createTerrain({ zooms: { lowest: 0, highest: 12 }, readTile }) }
}

for (const [bearing, shift] of [
  [0, { northM: 8000 }],
  [90, { eastM: 8000 }],
  [180, { northM: -8000 }],
  [270, { eastM: -8000 }],
]) {
  test(`a hill at a bearing of ${bearing}° raises the horizon there by its angle`, async () => {
    const { elevationsDeg } = await horizonOver(mesaAt(moved(SYDNEY, shift)), SYDNEY)

    assertNear(elevationsDeg[bearing], angleToMesaDeg(8000))
    assert.equal(elevationsDeg[bearing + 10], 0)
  })
}

test('ground nearer than 1 km is left out', async () => {
  const hill = moved(LONGYEARBYEN, { eastM: 520 })
  const { elevationsDeg } = await horizonOver(mesaAt(hill), LONGYEARBYEN)

  assert.equal(Math.max(...elevationsDeg), 0)
})

test('ground further than 20 km is left out', async () => {
  const { elevationsDeg } = await horizonOver(mesaAt(moved(LISBON, { eastM: 20600 })), LISBON)

  assert.equal(Math.max(...elevationsDeg), 0)
})

test('a summit knows its height', async () => {
  const { elevationM } = await horizonOver(mesaAt(LISBON), LISBON)

  assert.equal(elevationM, 500)
})

test('a summit looks down on the sea that the archive leaves out', async () => {
  const { elevationsDeg } = await horizonOver(mesaAt(LISBON), LISBON)

  assert.deepEqual(new Set(elevationsDeg), new Set([-1.43]))
})

test('land below sea level keeps its depth', async () => {
  const { elevationM } = await horizonOver(() => -430, { lat: 31.5, lon: 35.5 })

  assert.equal(elevationM, -430)
})

for (const [lon, eastM, bearing] of [
  [179.98, 9000, 90],
  [-179.98, -9000, 270],
  [180, 9000, 90],
]) {
  test(`from ${lon}° a hill across the antimeridian is seen`, async () => {
    const place = { lat: -16.8, lon }
    const { elevationsDeg } = await horizonOver(mesaAt(moved(place, { eastM })), place)

    assertNear(elevationsDeg[bearing], angleToMesaDeg(9000))
  })
}

test('at 78°N a hill several tiles away has its true angle', async () => {
  const hill = moved(LONGYEARBYEN, { eastM: -18000 })
  const { elevationsDeg } = await horizonOver(mesaAt(hill), LONGYEARBYEN, { landAround: hill })

  assertNear(elevationsDeg[270], angleToMesaDeg(18000))
})

test('a place outside the archive has no horizon', async () => {
  const extract = { landAround: INNSBRUCK, bounds: [11, 47, 11.8, 47.5] }

  assert.equal(await horizonOver(() => 600, LISBON, extract), null)
})

test('a place whose view runs off the edge of the archive has no horizon', async () => {
  const extract = { landAround: INNSBRUCK, bounds: [11, 47, 11.9, 47.5] }

  assert.equal(await horizonOver(() => 600, { lat: 47.2, lon: 11.85 }, extract), null)
})

test('the poles have no horizon', async () => {
  assert.equal(await traceHorizon(seaThatCountsReads().terrain, { lat: -90, lon: 0 }), null)
})

test('at any latitude, a horizon reads 25 tiles at most', async () => {
  for (let lat = -84; lat <= 84; lat += 6) {
    const { terrain, reads } = seaThatCountsReads()
    await traceHorizon(terrain, { lat, lon: lat })

    assert.ok(reads.length <= 25, `${reads.length} tiles at ${lat}°`)
  }
})

test('a second horizon at a place decodes nothing', async () => {
  const { terrain, reads } = seaThatCountsReads()
  await traceHorizon(terrain, LISBON)
  const readAtFirst = reads.length
  await traceHorizon(terrain, LISBON)

  assert.equal(reads.length, readAtFirst)
})

test('the oldest decoded tile makes way once the cache is full', async () => {
  const { terrain, reads } = seaThatCountsReads()
  for (let column = 0; column <= MOST_DECODED_TILES; column++) await terrain.tile(10, column, 0)
  await terrain.tile(10, 0, 0)

  assert.deepEqual(reads.at(-1), [10, 0, 0])
})

for (const [what, file, message] of [
  ['a missing file', 'nowhere.pmtiles', /Cannot read nowhere.pmtiles .* no such file/],
  ['a file of another kind', import.meta.filename, /as a PMTiles archive/],
  ['a street archive', writeArchive({ tileType: TileType.Mvt, zooms: [0, 15] }), /is not terrain/],
  [
    'heights in another encoding',
    writeArchive({ tileType: TileType.Png, zooms: [0, 12], metadata: { encoding: 'mapbox' } }),
    /Terrarium/,
  ],
  [
    'tiles that are too coarse',
    writeArchive({ tileType: TileType.Webp, zooms: [0, 8] }),
    /need 10/,
  ],
]) {
  test(`opening ${what} as terrain says what is wrong`, () =>
    assert.rejects(openTerrain(file), message))
}
