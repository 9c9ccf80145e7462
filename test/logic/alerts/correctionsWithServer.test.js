/** @jest-environment ./test/support/serverEnvironment.mjs */

import { WebSocket } from 'ws'

import { scheduleAlerts, watchAlerts } from '../../../jobs/alerts'
import { refreshInBackground } from '../../../jobs/lifecycle'
import { createApi } from '../../../services/api'
import { createPush } from '../../../services/push'
import { usePlaces } from '../../../stores/places'
import { asHere, LISBON } from '../../fixtures/places'
import { FAIR_40, GREAT_80 } from '../../fixtures/skies'
import { turningWeather } from '../../fixtures/turningWeather'
import { backgroundServices, pendingAlerts, storeRules } from '../../support/alerts'
import { reloadStores } from '../../support/stores'

globalThis.WebSocket = WebSocket

let weather
let server
let services
let stopWatching

afterEach(async () => {
  stopWatching?.()
  await server.close()
})

const alertCount = () => pendingAlerts(services.notifications).length
const nextCorrection = () => new Promise((resolve) => services.push.onCorrection(resolve))
// The fake system answers at once, so a run that has begun is over by the next turn.
const runToEnd = () => new Promise(setImmediate)

async function startUnder(sky) {
  weather = turningWeather(sky)
  server = await startServer({ ...weather.serverOptions, correctionsEveryMs: 20 })
  services = backgroundServices({ api: createApi(server.url), push: createPush(server.url) })
  usePlaces.setState({ here: asHere(LISBON) })
  storeRules({ minScore: 75 })
  await refreshInBackground(services)
}

/** Opens the app's connection, and gives the server's end of it. */
function connect() {
  stopWatching = watchAlerts(services)
  return new Promise((resolve) => server.app.server.once('upgrade', (_, socket) => resolve(socket)))
}

describe.each([
  { change: 'falls from 80 to 40 cancels', from: GREAT_80, to: FAIR_40, before: 14, after: 0 },
  { change: 'rises from 40 to 80 schedules', from: FAIR_40, to: GREAT_80, before: 0, after: 14 },
])('a forecast that $change a minimum-75 alert', ({ from, to, before, after }) => {
  beforeEach(async () => {
    await startUnder(from)
    expect(alertCount()).toBe(before)
  })

  test('while the app is open', async () => {
    await connect()
    weather.turnTo(to)
    await nextCorrection()
    await runToEnd()

    expect(alertCount()).toBe(after)
  })

  test('after a dropped connection', async () => {
    const socket = await connect()
    socket.destroy()
    weather.turnTo(to)
    await nextCorrection()
    await runToEnd()

    expect(alertCount()).toBe(after)
  })

  test('through the background task alone', async () => {
    weather.turnTo(to)
    await reloadStores()
    await refreshInBackground(services)

    expect(alertCount()).toBe(after)
  })
})

test('local alerts run when the backend refuses the connection', async () => {
  server = await startServer()
  services = backgroundServices({ push: createPush(`${server.url}/nowhere`) })
  usePlaces.setState({ here: asHere(LISBON) })
  storeRules({})
  await connect()
  await scheduleAlerts(services)

  expect(alertCount()).toBe(14)
})
