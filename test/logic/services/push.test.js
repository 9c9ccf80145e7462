import { createPush } from '../../../services/push'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../utils/time/units'

const LISBON = [{ lat: 38.72, lon: -9.14, moments: [] }]
const PARIS = [{ lat: 48.86, lon: 2.35, moments: [] }]

let sockets
let push

class FakeSocket {
  static OPEN = 1
  sent = []
  close = jest.fn()

  constructor(url) {
    this.url = url
    sockets.push(this)
  }

  send(text) {
    this.sent.push(JSON.parse(text).places)
  }

  open() {
    this.readyState = FakeSocket.OPEN
    this.onopen()
  }
}

beforeEach(() => {
  jest.useFakeTimers()
  globalThis.WebSocket = FakeSocket
  sockets = []
  push = createPush('https://api.example/')
  push.register(LISBON)
})

function msUntilRetry() {
  const droppedAt = Date.now()
  sockets.at(-1).onclose()
  jest.advanceTimersToNextTimer()
  return Date.now() - droppedAt
}

test('a secure backend gets a secure socket', () => {
  expect(sockets[0].url).toBe('wss://api.example/corrections')
})

test('only the latest list is sent once the socket opens', () => {
  push.register(PARIS)
  sockets[0].open()

  expect(sockets[0].sent).toEqual([PARIS])
})

test('a list is sent again only when it has changed', () => {
  sockets[0].open()
  push.register(LISBON)
  push.register(PARIS)

  expect(sockets[0].sent).toEqual([LISBON, PARIS])
})

test('retries start within a second and slow down to about one a minute', () => {
  const waits = Array.from({ length: 10 }, msUntilRetry)

  expect(waits[0]).toBeLessThanOrEqual(SECOND_MS)
  expect(waits[9]).toBeGreaterThanOrEqual(MINUTE_MS / 2)
  expect(waits[9]).toBeLessThanOrEqual(MINUTE_MS)
})

test('a connection that has gone silent is replaced', () => {
  sockets[0].open()
  jest.advanceTimersByTime(80 * SECOND_MS)

  expect(sockets).toHaveLength(2)
})

test('heartbeats keep a connection', () => {
  for (let beat = 0; beat < 10; beat++) {
    jest.advanceTimersByTime(30 * SECOND_MS)
    sockets[0].onmessage({ data: '{"type":"alive"}' })
  }

  expect(sockets).toHaveLength(1)
})

test('after unregistering there is no more retrying', () => {
  sockets[0].onclose()
  push.unregister()
  jest.advanceTimersByTime(HOUR_MS)

  expect(sockets).toHaveLength(1)
})

test.each(['<html>', 'null', '{"type":"correction","lat":1}'])('%s is not passed on', (data) => {
  const handler = jest.fn()
  push.onCorrection(handler)
  sockets[0].onmessage({ data })

  expect(handler).not.toHaveBeenCalled()
})
