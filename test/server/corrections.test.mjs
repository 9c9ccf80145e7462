import assert from 'node:assert/strict'
import { once } from 'node:events'
import { after, before, beforeEach, describe, mock, test } from 'node:test'

import { createWatchlist } from '../../server/corrections/watchlist.js'
import { DAY_MS, HOUR_MS } from '../../utils/time/units.js'
import { FAIR_40, GREAT_80, HIDDEN_68, steadyHours } from '../fixtures/skies.js'
import { turningWeather } from '../fixtures/turningWeather.js'
import { startServer } from '../support/server.mjs'
import { connectPhone } from '../support/watchingPhone.mjs'

const TOMORROW = Math.round(Date.now() / HOUR_MS) * HOUR_MS + DAY_MS

const holding = (score, time = TOMORROW) => ({ time, score, hidden: null })
const lisbon = (...moments) => ({ lat: 38.72, lon: -9.14, moments })
const listOf = (places) => JSON.stringify({ type: 'watch', places })

describe('/corrections', () => {
  const { turnTo, serverOptions } = turningWeather(GREAT_80)
  let server
  let phone

  before(async () => {
    server = await startServer({ ...serverOptions, correctionsEveryMs: DAY_MS })
  })
  beforeEach(async () => {
    turnTo(GREAT_80)
    phone = await connectPhone(server.url)
  })
  after(() => server.close())

  test('sends at once the hours whose score differs, and no others', async () => {
    const [correction] = await phone.watch([lisbon(holding(80), holding(40, TOMORROW + DAY_MS))])

    assert.deepEqual(correction.hours, [{ time: TOMORROW + DAY_MS, ...GREAT_80 }])
  })

  test('sends nothing to a phone that is up to date', async () => {
    assert.deepEqual(await phone.watch([lisbon(holding(80))]), [])
  })

  test('sends a score that the phone lacks', async () => {
    assert.equal((await phone.watch([lisbon(holding(null))])).length, 1)
  })

  test('says nothing of an hour beyond the forecast', async () => {
    assert.deepEqual(await phone.watch([lisbon(holding(80, TOMORROW + 30 * DAY_MS))]), [])
  })

  test('corrects a sky that has become hidden at the same score', async () => {
    turnTo(HIDDEN_68)
    const [correction] = await phone.watch([lisbon(holding(68))])

    assert.equal(correction.hours[0].lowCloud, 100)
  })

  for (const [fault, messages, closeCode] of [
    ['text that is not JSON', ['hello'], 1008],
    ['a latitude of 91', [listOf([{ ...lisbon(), lat: 91 }])], 1008],
    ['21 places', [listOf(Array(21).fill(lisbon()))], 1008],
    ['33 moments at a place', [listOf([lisbon(...Array(33).fill(holding(80)))])], 1008],
    ['41 lists in a burst', Array(41).fill(listOf([])), 1008],
    ['a message over 64 KB', [' '.repeat(64 * 1024 + 1)], 1009],
  ]) {
    test(`closes with ${closeCode} on ${fault}`, async () => {
      messages.forEach((message) => phone.socket.send(message))
      const [code] = await once(phone.socket, 'close')

      assert.equal(code, closeCode)
    })
  }
})

test('every watching phone is told when the forecast changes', async (context) => {
  const { turnTo, serverOptions } = turningWeather(GREAT_80)
  const server = await startServer({ ...serverOptions, correctionsEveryMs: 20 })
  context.after(server.close)
  const phones = [await connectPhone(server.url), await connectPhone(server.url)]
  await Promise.all(phones.map((phone) => phone.watch([lisbon(holding(80))])))
  turnTo(FAIR_40)

  for (const phone of phones) {
    assert.deepEqual((await phone.nextCorrection()).hours, [{ time: TOMORROW, ...FAIR_40 }])
  }
})

describe('the watchlist', () => {
  let forecasts
  let watchlist
  const newPhone = () => ({ send: mock.fn() })
  const forecastOf = (sky) => async () => ({ fetchedAt: 0, hours: steadyHours(sky, TOMORROW) })

  beforeEach(() => {
    forecasts = { current: mock.fn(forecastOf(GREAT_80)) }
    watchlist = createWatchlist({ forecasts, log: { warn() {} } })
  })

  test('reads a cell once a round, however many phones watch it', async () => {
    for (const lat of [38.71, 38.72, 38.73])
      await watchlist.watch(newPhone(), [{ ...lisbon(), lat }])
    forecasts.current.mock.resetCalls()
    await watchlist.correctAll()

    assert.equal(forecasts.current.mock.callCount(), 1)
  })

  test('does not repeat a correction', async () => {
    const phone = newPhone()
    await watchlist.watch(phone, [lisbon(holding(40))])
    await watchlist.correctAll()

    assert.equal(phone.send.mock.callCount(), 1)
  })

  test('catches up in the next round after a forecast could not be read', async () => {
    const phone = newPhone()
    forecasts.current.mock.mockImplementationOnce(() => Promise.reject(new Error('No weather')))
    await watchlist.watch(phone, [lisbon(holding(40))])
    await watchlist.correctAll()

    assert.equal(phone.send.mock.callCount(), 1)
  })

  test('does not correct a list that was replaced while its forecast was being read', async () => {
    const phone = newPhone()
    await Promise.all([watchlist.watch(phone, [lisbon(holding(40))]), watchlist.watch(phone, [])])

    assert.equal(phone.send.mock.callCount(), 0)
  })

  test('stops reading a cell once its phones have gone', async () => {
    const phone = newPhone()
    await watchlist.watch(phone, [lisbon()])
    watchlist.forget(phone)
    await watchlist.correctAll()

    assert.equal(forecasts.current.mock.callCount(), 1)
  })
})
