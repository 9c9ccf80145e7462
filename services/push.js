import { HEARTBEAT_MS, readCorrection } from '../utils/alerts/protocol'
import { MINUTE_MS, SECOND_MS } from '../utils/time/units'

const FIRST_RETRY_MS = SECOND_MS
const LONGEST_RETRY_MS = MINUTE_MS
// A change of network can kill a connection without closing it. Two missed heartbeats tell.
const SILENCE_MS = 2.5 * HEARTBEAT_MS

// The random share keeps every phone from coming back at once after the backend restarts.
function retryDelayMs(failures) {
  const longest = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS)
  return longest * (0.5 + Math.random() / 2)
}

/** Score corrections over a WebSocket to the backend. No call fails: it keeps trying in silence. */
export function createPush(apiUrl) {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/corrections`
  const handlers = new Set()
  let watchMessage = null
  let socket = null
  let failures = 0
  let timer

  function after(delayMs, action) {
    clearTimeout(timer)
    timer = setTimeout(action, delayMs)
  }

  function receive({ data }) {
    failures = 0
    after(SILENCE_MS, reconnect)
    const correction = readCorrection(data)
    if (correction) handlers.forEach((handler) => handler(correction))
  }

  function connect() {
    socket = new WebSocket(url)
    socket.onopen = () => socket.send(watchMessage)
    socket.onmessage = receive
    socket.onclose = reconnect
    // A close follows every error.
    socket.onerror = () => {}
    after(SILENCE_MS, reconnect)
  }

  function disconnect() {
    clearTimeout(timer)
    if (!socket) return
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null })
    socket.close()
    socket = null
  }

  function reconnect() {
    disconnect()
    after(retryDelayMs(failures), connect)
    failures += 1
  }

  return {
    /** Watches these `{ lat, lon, moments }` in place of any before them. */
    register(places) {
      const before = watchMessage
      watchMessage = JSON.stringify({ type: 'watch', places })

      const isOpen = socket?.readyState === WebSocket.OPEN
      if (before === null) connect()
      else if (isOpen && watchMessage !== before) socket.send(watchMessage)
    },

    /** `handler` gets `{ lat, lon, fetchedAt, hours }`. Returns a function that removes it. */
    onCorrection(handler) {
      handlers.add(handler)
      return () => handlers.delete(handler)
    },

    unregister() {
      watchMessage = null
      disconnect()
    },
  }
}
