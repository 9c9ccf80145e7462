import websocket from '@fastify/websocket'
import { MOST_MESSAGE_BYTES } from '@rimlight/utils/alerts/protocol.js'
import { MINUTE_MS, SECOND_MS } from '@rimlight/utils/time/units.js'

import { serveConnection } from './connection.js'
import { createWatchlist } from './watchlist.js'

// A phone that is asleep never answers a close, and must not hold up a shutdown.
const CLOSE_TIMEOUT_MS = SECOND_MS

/** Every process rereads its own phones' cells through the shared cache, so copies need no link. */
export default async function correctionRoutes(app, { forecasts, correctionsEveryMs = MINUTE_MS }) {
  const watchlist = createWatchlist({ forecasts, log: app.log })

  await app.register(websocket, {
    options: { maxPayload: MOST_MESSAGE_BYTES, closeTimeout: CLOSE_TIMEOUT_MS },
  })
  app.get('/corrections', { websocket: true }, (socket) => serveConnection(socket, watchlist))

  let round = null
  const timer = setInterval(() => {
    round ??= watchlist.correctAll().finally(() => {
      round = null
    })
  }, correctionsEveryMs).unref()

  app.addHook('onClose', async () => clearInterval(timer))
}
