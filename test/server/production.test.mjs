import assert from 'node:assert/strict'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, test } from 'node:test'
import { setTimeout as delay } from 'node:timers/promises'

import { startMailCatcher } from '../../dev/server/mailCatcher.mjs'
import { createClient } from '../support/client.mjs'
import { createThrowawayDatabase } from '../support/database.mjs'
import { startProduction } from '../support/production.mjs'

const database = await createThrowawayDatabase()
const mail = await startMailCatcher()
const folder = await mkdtemp(path.join(tmpdir(), 'rimlight-production-'))
const weather = createServer()
await once(weather.listen(0, '127.0.0.1'), 'listening')

after(() =>
  Promise.all([database.drop(), mail.close(), weather.close(), rm(folder, { recursive: true })])
)

const SETTINGS = {
  DATABASE_URL: database.url,
  WEATHER_URL: `http://127.0.0.1:${weather.address().port}`,
  SMTP_URL: mail.url,
  PHOTO_DIR: path.join(folder, 'photos'),
}

test('it names every setting that is missing or wrong, and stops', async () => {
  const { ended } = await startProduction({ ...SETTINGS, WEATHER_URL: undefined, SMTP_URL: 'mail' })
  const { exitCode, stderr } = await ended

  assert.equal(exitCode, 1)
  assert.match(stderr, /^Set WEATHER_URL to .*\nSet SMTP_URL to .*\n$/)
})

test('it names the setting whose file cannot be opened', async () => {
  const { ended } = await startProduction({ ...SETTINGS, TERRAIN_FILE: path.join(folder, 'none') })

  assert.match((await ended).stderr, /^Cannot use TERRAIN_FILE/)
})

test('it signs someone in through its mail server', async (context) => {
  const { url, stop } = await startProduction(SETTINGS)
  context.after(stop)
  const account = await createClient(url, mail).signIn('sunset@example.com')

  assert.equal((await account.get('/journal')).status, 200)
})

test('told to stop, it answers the request under way and then exits cleanly', async () => {
  const { url, stop, ended } = await startProduction(SETTINGS)
  const reply = fetch(`${url}/forecast?lat=0&lon=0&date=2027-03-20`)
  const [, weatherResponse] = await once(weather, 'request')
  stop()
  await delay(200)
  weatherResponse.end(JSON.stringify({ hourly: { time: [] } }))

  assert.equal((await reply).status, 200)
  assert.deepEqual(await ended, { exitCode: 0, stderr: '' })
})
