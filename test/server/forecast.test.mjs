import assert from 'node:assert/strict'
import { after, beforeEach, mock, test } from 'node:test'

import { sampleWeather } from '../../dev/server/sampleWeather.mjs'
import { skyAt } from '../../utils/sky/forecast.js'
import { solarDay } from '../../utils/sun/solarDay.js'
import { HOUR_MS } from '../../utils/time/units.js'
import { KIRITIMATI, REYKJAVIK, SAN_FRANCISCO } from '../fixtures/places.js'
import { startServer } from '../support/server.mjs'

const START = Date.parse('2027-06-21T12:00:00Z')
const LISBON_TODAY = '/forecast?lat=38.72&lon=-9.14&date=2027-06-21'
const PAGO_PAGO = { name: 'Pago Pago', lat: -14.28, lon: -170.7, timezone: 'Pacific/Pago_Pago' }

let now
let server
const weather = {}
const first = await startServer({ weather, now: () => now })
after(first.close)

beforeEach(async () => {
  now = START
  weather.hours = mock.fn(sampleWeather.hours)
  await first.db.query('truncate forecasts')
  server = await first.startCopy()
})

const fetchedAtOf = async (path) => Date.parse((await server.getJson(path)).fetchedAt)

async function hoursAt({ lat, lon }, date) {
  const { hours } = await server.getJson(`/forecast?lat=${lat}&lon=${lon}&date=${date}`)
  return hours.map((hour) => ({ ...hour, time: Date.parse(hour.time) }))
}

for (const place of [KIRITIMATI, PAGO_PAGO, REYKJAVIK]) {
  test(`one day's hours cover its sunrise and sunset in ${place.name}`, async () => {
    const forecast = { hours: await hoursAt(place, '2027-06-21') }
    const { sunrise, sunset } = solarDay(place, '2027-06-21')

    assert.ok(skyAt(forecast, sunrise) && skyAt(forecast, sunset))
  })
}

test('one day has only the hours in which that date runs somewhere on earth', async () => {
  const { hours } = await server.getJson(LISBON_TODAY)

  assert.deepEqual(
    [hours[0].time, hours.at(-1).time],
    ['2027-06-20T10:00:00.000Z', '2027-06-22T12:00:00.000Z']
  )
})

test('a date long past has its hours', async () => {
  const forecast = { hours: await hoursAt(SAN_FRANCISCO, '2023-12-30') }

  assert.ok(skyAt(forecast, solarDay(SAN_FRANCISCO, '2023-12-30').sunset))
})

test('a date beyond the forecast has no hours', async () => {
  assert.deepEqual(await hoursAt(SAN_FRANCISCO, '2027-08-01'), [])
})

test('simultaneous requests from one cell make one call to the source', async () => {
  const neighbours = [38.68, 38.69, 38.7, 38.71, 38.72].map((lat) => ({ lat, lon: -9.14 }))
  await Promise.all(neighbours.map((position) => hoursAt(position, '2027-06-21')))

  assert.equal(weather.hours.mock.callCount(), 1)
})

test('another copy of the server finds the forecast in the database', async () => {
  await server.getJson(LISBON_TODAY)
  await (await first.startCopy()).getJson(LISBON_TODAY)

  assert.equal(weather.hours.mock.callCount(), 1)
})

test('an hour-old forecast is renewed', async () => {
  await server.getJson(LISBON_TODAY)
  now += HOUR_MS

  assert.equal(await fetchedAtOf(LISBON_TODAY), now)
})

for (const [trouble, hours] of [
  ['down', () => Promise.reject(new Error('Connection refused'))],
  ['stalled', () => new Promise(() => {})],
  ['out of data', async () => []],
]) {
  test(`with the source ${trouble}, the last good forecast comes with its true age`, async () => {
    await server.getJson(LISBON_TODAY)
    now += 5 * HOUR_MS
    weather.hours = hours

    assert.equal(await fetchedAtOf(LISBON_TODAY), START)
  })
}

test('with the source down and nothing held, the answer is 503', async () => {
  weather.hours = () => Promise.reject(new Error('Connection refused'))

  assert.equal((await server.get(LISBON_TODAY)).status, 503)
})

test('a failure of the source is not remembered', async () => {
  weather.hours.mock.mockImplementationOnce(() => Promise.reject(new Error('Connection refused')))
  await server.getJson(LISBON_TODAY)

  assert.equal(await fetchedAtOf(LISBON_TODAY), START)
})

test('a caller that takes no gzip gets the same forecast', async () => {
  const plain = await server.app.inject(LISBON_TODAY)

  assert.deepEqual(plain.json(), await server.getJson(LISBON_TODAY))
})

for (const [name, query] of [
  ['lat', 'lat=91&lon=0&date=2027-06-21'],
  ['lat', 'lat=&lon=0&date=2027-06-21'],
  ['lon', 'lat=0&lon=west&date=2027-06-21'],
  ['date', 'lat=0&lon=0'],
  ['date', 'lat=0&lon=0&date=2027-02-30'],
  ['date', 'lat=0&lon=0&date=0000-01-01'],
  ['days', 'lat=0&lon=0&date=2027-06-21&days=17'],
]) {
  test(`${query} gets a 400 that names ${name}`, async () => {
    const reply = await server.get(`/forecast?${query}`)

    assert.equal(reply.status, 400)
    assert.match((await reply.json()).message, new RegExp(`\\b${name}\\b`))
  })
}
