import assert from 'node:assert/strict'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { test } from 'node:test'

import { openMeteo } from '../../server/forecast/openMeteo.js'

const PARIS = { lat: 48.9, lon: 2.4 }
const PERIOD = { firstDate: '2027-03-20', lastDate: '2027-03-22' }
const MIDNIGHT = Date.parse('2027-03-20')

const oneHour = (changes) => ({
  hourly: {
    time: [MIDNIGHT / 1000],
    cloud_cover_low: [10],
    cloud_cover_mid: [20],
    cloud_cover_high: [30],
    visibility: [24000],
    relative_humidity_2m: [60],
    ...changes,
  },
})

const tooEarly = (earliest) => ({
  status: 400,
  body: {
    error: true,
    reason: `Parameter 'start_date' is out of allowed range from ${earliest} to 2027-12-31`,
  },
})

/** Asks a loopback server that replies with `answer(query)`, or never if that gives nothing. */
async function hoursFrom(answer, options) {
  const server = createServer((request, response) => {
    const reply = answer(new URL(request.url, 'http://localhost').searchParams)
    if (reply) response.writeHead(reply.status ?? 200).end(JSON.stringify(reply.body))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  try {
    return await openMeteo(`http://127.0.0.1:${server.address().port}/`, options).hours(
      PARIS,
      PERIOD
    )
  } finally {
    server.close().closeAllConnections()
  }
}

test('each reading comes under its own name, timed in epoch milliseconds', async () => {
  assert.deepEqual(await hoursFrom(() => ({ body: oneHour() })), [
    { time: MIDNIGHT, lowCloud: 10, midCloud: 20, highCloud: 30, visibilityM: 24000, humidity: 60 },
  ])
})

test('the source is asked for whole UTC dates', async () => {
  const answer = test.mock.fn(() => ({ body: oneHour() }))
  await hoursFrom(answer)

  assert.match(
    String(answer.mock.calls[0].arguments[0]),
    /timeformat=unixtime&timezone=GMT&start_date=2027-03-20&end_date=2027-03-22/
  )
})

for (const [kind, visibility] of [
  ['a null', [null]],
  ['a variable that the model lacks', undefined],
  ['an impossible value', [-9999]],
  ['text', ['far']],
]) {
  test(`${kind} is read as missing, not as zero`, async () => {
    const [hour] = await hoursFrom(() => ({ body: oneHour({ visibility }) }))

    assert.equal(hour.visibilityM, null)
  })
}

test('an hour with no readings at all is left out', async () => {
  assert.deepEqual(await hoursFrom(() => ({ body: { hourly: { time: [MIDNIGHT / 1000] } } })), [])
})

test('dates before the first that the source holds give no hours', async () => {
  assert.deepEqual(await hoursFrom(() => tooEarly('2027-06-01')), [])
})

test('a period that starts too early gives the part that the source holds', async () => {
  const hours = await hoursFrom((query) =>
    query.get('start_date') === '2027-03-21' ? { body: oneHour() } : tooEarly('2027-03-21')
  )

  assert.equal(hours.length, 1)
})

test('any other 400 is a failure', async () => {
  const refusal = { status: 400, body: { error: true, reason: 'Invalid timezone' } }

  await assert.rejects(
    hoursFrom(() => refusal),
    { code: 'HTTP_400' }
  )
})

test('a reply that is no forecast is a failure', async () => {
  await assert.rejects(
    hoursFrom(() => ({ body: 'Welcome to nginx!' })),
    /sent no times/
  )
})

test('a source that never answers times out', async () => {
  await assert.rejects(
    hoursFrom(() => null, { timeoutMs: 50 }),
    { name: 'TimeoutError' }
  )
})
