/** @jest-environment ./test/support/serverEnvironment.mjs */

import { createStreets } from '../../../services/streets'
import { boxToFetch } from '../../../utils/map/buildings'

// A vector tile with one layer, "roads", that has no features.
const TILE = [0x1a, 0x0c, 0x78, 0x02, 0x0a, 0x05, ...Buffer.from('roads'), 0x28, 0x80, 0x20]

let server
let streets
beforeAll(async () => {
  const tile = async (zoom) => (zoom === 15 ? Buffer.from(TILE) : null)
  server = await startServer({ streets: { tile } })
  streets = createStreets(server.url)
})
afterAll(() => server.close())

test('a tile arrives byte for byte', async () => {
  expect([...(await streets.tile('15/5238/12666'))]).toEqual(TILE)
})

test('a tile that the server lacks is null', async () => {
  expect(await streets.tile('14/2619/6333')).toBeNull()
})

test.each([
  ['far too wide', [2, 48, 3, 49]],
  ['across the antimeridian', [179.998, -16.8, 180.002, -16.79]],
  ['at the top of the map', [10, 85.049, 10.004, 85.051]],
])('the real server accepts the box for a view %s', async (_, view) => {
  expect(await streets.buildings(boxToFetch(view))).toEqual([])
})
