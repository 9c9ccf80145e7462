import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { after, test } from 'node:test'

import { clearOldRows } from '../../server/cleanUp.js'
import { openMeteo } from '../../server/forecast/openMeteo.js'
import { DAY_MS } from '../../utils/time/units.js'
import { startServer } from '../support/server.mjs'

const START = Date.parse('2027-03-20T12:00:00Z')
const FORECAST = '/forecast?lat=38.72&lon=-9.14&date=2027-03-20'

const server = await startServer({ now: () => START })
after(server.close)

const failWith = (message) => () => Promise.reject(new Error(message))
const brokenDatabase = (message) => ({ query: failWith(message) })
const rowsIn = async (table) => (await server.db.query(`select from ${table}`)).rowCount

async function statusesFrom(copy, addresses) {
  const statuses = []
  for (const address of addresses) {
    const reply = await copy.withHeaders({ 'x-forwarded-for': address }).get('/credits')
    statuses.push(reply.status)
  }
  return statuses
}

/** What a copy of the server logs while `visit` runs, without the times. */
async function logOf(options, visit) {
  const lines = []
  const write = (line) => lines.push({ ...JSON.parse(line), time: null, responseTime: null })
  await visit(await server.startCopy({ ...options, logger: { base: null, stream: { write } } }))
  return JSON.stringify(lines)
}

test('the credits name each source that is in use', async () => {
  const copy = await server.startCopy({ weather: openMeteo(server.url) })
  const credits = await copy.getJson('/credits')

  assert.deepEqual(
    credits.map(({ subject, name }) => `${subject}: ${name}`),
    ['weather: Open-Meteo', 'places: GeoNames']
  )
})

test('a copy that has lost its database is not healthy', async () => {
  const copy = await server.startCopy({ db: brokenDatabase('Connection refused') })

  assert.equal((await server.get('/health')).status, 200)
  assert.equal((await copy.get('/health')).status, 503)
})

test('an unexpected error tells the caller nothing about it', async () => {
  const copy = await server.startCopy({ db: brokenDatabase('password authentication failed') })

  assert.doesNotMatch(await (await copy.get('/geocode?q=lisbon')).text(), /password/)
})

test('the log names routes and failures, but no coordinates', async () => {
  const log = await logOf({ db: brokenDatabase('no row at 38.72') }, (copy) =>
    Promise.all([FORECAST, '/geocode?lat=38.72&lon=-9.14', '/unknown/38.72'].map(copy.getJson))
  )

  assert.match(log, /"route":"\/geocode".*A request failed/)
  assert.doesNotMatch(log, /38\.7|9\.14/)
})

test('the log holds no address, even when the mail server quotes it', async () => {
  const mailer = { sendMail: failWith('550 <dusk@example.com> is unknown') }
  const log = await logOf({ mailer }, (copy) =>
    copy.send('POST', '/auth/code', { email: 'dusk@example.com' })
  )

  assert.match(log, /Could not send a sign-in code/)
  assert.doesNotMatch(log, /dusk/)
})

test('behind a trusted proxy, each caller has a rate limit of their own', async () => {
  const copy = await server.startCopy({ requestsPerMinute: 1, trustProxy: 'loopback' })

  assert.deepEqual(
    await statusesFrom(copy, ['192.0.2.1', '192.0.2.1', '192.0.2.2']),
    [200, 429, 200]
  )
})

test('a caller cannot escape the rate limit by claiming to be a proxy', async () => {
  const copy = await server.startCopy({ requestsPerMinute: 1 })

  assert.deepEqual(await statusesFrom(copy, ['192.0.2.1', '192.0.2.2']), [200, 429])
})

test('guessing tokens counts against the rate limit', async () => {
  const copy = await server.startCopy({ requestsPerMinute: 1 })
  await copy.get('/journal')

  assert.equal((await copy.get('/journal')).status, 429)
})

test('the clean-up clears old codes and limits', async () => {
  await server.signIn('codes@example.com')
  await clearOldRows(server.db, START + 2 * DAY_MS)

  assert.deepEqual([await rowsIn('sign_in_codes'), await rowsIn('sign_in_limits')], [0, 0])
})

test('the clean-up keeps a forecast for a week', async () => {
  await server.getJson(FORECAST)
  await clearOldRows(server.db, START + 6 * DAY_MS)
  const afterSixDays = await rowsIn('forecasts')
  await clearOldRows(server.db, START + 8 * DAY_MS)

  assert.deepEqual([afterSixDays, await rowsIn('forecasts')], [1, 0])
})

test('the clean-up ends only the sessions that have gone a year unused', async () => {
  const idle = await server.signIn('idle@example.com')
  const active = await server.signIn('active@example.com')
  const later = await server.startCopy({ now: () => START + 100 * DAY_MS })
  await later.withHeaders({ authorization: `Bearer ${active.token}` }).get('/journal')
  await clearOldRows(server.db, START + 366 * DAY_MS)

  assert.equal((await idle.get('/journal')).status, 401)
  assert.equal((await active.get('/journal')).status, 200)
})

test("the OpenAPI description carries a route's own limits", async () => {
  const { paths } = await server.getJson('/openapi.json')
  const days = paths['/forecast'].get.parameters.find(({ name }) => name === 'days')

  assert.equal(days.schema.maximum, 16)
})

test('the manual covers every route in the OpenAPI description', async () => {
  const { paths } = await server.getJson('/openapi.json')
  const manual = await readFile(new URL('../../docs/api.md', import.meta.url), 'utf8')
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`)
  )

  assert.deepEqual(
    routes.filter((route) => !manual.includes(route)),
    []
  )
})
