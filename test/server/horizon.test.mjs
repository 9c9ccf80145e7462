import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { sampleTerrain } from '../../dev/server/sampleTerrain.mjs'
import { createHorizonCache } from '../../server/horizon/cache.js'
import { createTerrain, SEA } from '../../server/horizon/terrain.js'
import { positionKey } from '../../utils/places/geometry.js'
import { solarDay } from '../../utils/sun/solarDay.js'
import { visibleTimes } from '../../utils/sun/visibleTimes.js'
import { MINUTE_MS } from '../../utils/time/units.js'
import { INNSBRUCK, LISBON } from '../fixtures/places.js'
import { startServer } from '../support/server.mjs'

const terrain = sampleTerrain()
const server = await startServer({ terrain })
after(server.close)

const pathOf = ({ lat, lon }) => `/horizon?lat=${lat}&lon=${lon}`
const horizonAt = async (position) => (await server.get(pathOf(position))).json()

test('in the sample valley, the ridge takes the equinox sun 36 minutes early', async () => {
  const { visibleSunset } = visibleTimes(INNSBRUCK, '2027-09-23', await horizonAt(INNSBRUCK))
  const lostMs = solarDay(INNSBRUCK, '2027-09-23').sunset - visibleSunset

  assert.equal(Math.round(lostMs / MINUTE_MS), 36)
})

test('a horizon asked for again comes from the database, unchanged', async (context) => {
  const first = await horizonAt({ lat: 47.3, lon: 11.38 })
  const tile = context.mock.method(terrain, 'tile')

  assert.deepEqual(await horizonAt({ lat: 47.3, lon: 11.38 }), first)
  assert.equal(tile.mock.callCount(), 0)
})

test('many requests for one new horizon at once all get it', async () => {
  const requests = Array.from({ length: 8 }, () => server.get(pathOf({ lat: 47.25, lon: 11.4 })))
  const statuses = (await Promise.all(requests)).map((reply) => reply.status)

  assert.deepEqual(new Set(statuses), new Set([200]))
})

test('a new archive is not answered from the horizons of the old one', async () => {
  await horizonAt(INNSBRUCK)
  const flooded = createTerrain({ id: 'new', zooms: terrain.zooms, readTile: () => SEA })
  const horizons = createHorizonCache({ db: server.db, terrain: flooded, now: Date.now })

  assert.equal((await horizons.at(INNSBRUCK)).elevationM, 0)
})

test('a place with no terrain gets a 404', async () => {
  assert.equal((await server.get(pathOf(LISBON))).status, 404)
})

test('a place with no terrain leaves nothing in the database', async () => {
  await server.get(pathOf(LISBON))
  const { rowCount } = await server.db.query('select from horizons where position = $1', [
    positionKey(LISBON),
  ])

  assert.equal(rowCount, 0)
})

test('a server with no terrain archive answers 404', async (context) => {
  const bare = await startServer()
  context.after(bare.close)

  assert.equal((await bare.get(pathOf(INNSBRUCK))).status, 404)
})

for (const query of ['lat=91&lon=0', 'lat=0&lon=181', 'lat=north&lon=0', 'lat=47', 'lat=&lon=']) {
  test(`/horizon?${query} is refused`, async () => {
    assert.equal((await server.get(`/horizon?${query}`)).status, 400)
  })
}
