import {
  HEARTBEAT_MS,
  MOST_MOMENTS_A_PLACE,
  MOST_WATCHED_PLACES,
  readWatch,
} from '@rimlight/utils/alerts/protocol.js'

// A phone sends its list again after each correction, so this allows two for every place.
const MOST_LISTS_A_HEARTBEAT = 2 * MOST_WATCHED_PLACES
// Several times the most that one round can send. A phone this far behind has stopped reading.
const MOST_UNSENT_BYTES = 512 * 1024
// WebSocket's close code for a message that breaks the rules.
const POLICY_VIOLATION = 1008

const BAD_LIST = `Send a watch list of at most ${MOST_WATCHED_PLACES} places, each with at most ${MOST_MOMENTS_A_PLACE} moments`

/** Looks after one phone's socket until it closes. */
export function serveConnection(socket, watchlist) {
  let recentLists = 0

  const phone = {
    send(message) {
      if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate()
      else socket.send(JSON.stringify(message))
    },
  }

  // Writing is also how the server finds out that a phone has vanished.
  const heartbeat = setInterval(() => {
    recentLists = 0
    phone.send({ type: 'alive' })
  }, HEARTBEAT_MS)

  async function receive(data) {
    recentLists += 1
    if (recentLists > MOST_LISTS_A_HEARTBEAT) {
      socket.close(POLICY_VIOLATION, 'Too many watch lists')
      return
    }
    const list = readWatch(data.toString())
    if (!list) {
      socket.close(POLICY_VIOLATION, BAD_LIST)
      return
    }
    await watchlist.watch(phone, list.places)
    phone.send({ type: 'alive' })
  }

  socket.on('message', receive)
  socket.on('close', () => {
    clearInterval(heartbeat)
    watchlist.forget(phone)
  })
}
