import compress from '@fastify/compress'
import helmet from '@fastify/helmet'
import rateLimit from '@fastify/rate-limit'
import swagger from '@fastify/swagger'
import { MINUTE_MS } from '@rimlight/utils/time/units.js'
import Fastify from 'fastify'

import aboutRoutes from './about/routes.js'
import accountRoutes from './auth/accountRoutes.js'
import authRoutes from './auth/routes.js'
import correctionRoutes from './corrections/routes.js'
import { replyToError, replyToUnknownRoute } from './errors.js'
import { createForecastCache } from './forecast/cache.js'
import forecastRoutes from './forecast/routes.js'
import geocodeRoutes from './geocode/routes.js'
import horizonRoutes from './horizon/routes.js'
import journalRoutes from './journal/routes.js'
import { serializers } from './logging.js'
import streetRoutes from './streets/routes.js'

const ROUTES = [
  forecastRoutes,
  geocodeRoutes,
  horizonRoutes,
  streetRoutes,
  correctionRoutes,
  authRoutes,
  accountRoutes,
  journalRoutes,
  aboutRoutes,
]

// From one address. A phone with 200 new Spots makes 600 requests, and a map a few hundred more.
const REQUESTS_PER_MINUTE = 3000
// The largest JSON body is a journal entry, of under 8 KB. Photos have their own limit.
const LARGEST_BODY_BYTES = 16 * 1024
// Enough to upload a photo over a poor connection.
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS

const openapi = {
  info: { title: 'Rimlight', version: '1.0.0' },
  components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
}

/**
 * The API over its sources: `db`, `weather`, `mailer`, `photos`, and `terrain` and `streets`, which
 * may be null. Every group of routes gets all of them.
 */
export function buildApp({
  logger = false,
  now = Date.now,
  trustProxy = false,
  requestsPerMinute = REQUESTS_PER_MINUTE,
  ...sources
}) {
  const app = Fastify({
    logger: logger && { ...logger, serializers },
    trustProxy,
    bodyLimit: LARGEST_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  })
  app.setErrorHandler(replyToError)
  app.setNotFoundHandler(replyToUnknownRoute)
  // Otherwise a connection that is busy at shutdown stays open for another request, and holds it up.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1
  })

  // The API serves no pages, and the plugin would build their policy anew for every request.
  app.register(helmet, { contentSecurityPolicy: false })
  app.register(compress, {
    encodings: ['gzip'],
    customTypes: /json|vector-tile/,
    globalDecompression: false,
  })
  app.register(rateLimit, { max: requestsPerMinute, timeWindow: MINUTE_MS })
  app.register(swagger, { openapi })

  const forecasts = createForecastCache({ ...sources, now, log: app.log })
  for (const routes of ROUTES) app.register(routes, { ...sources, forecasts, now })
  return app
}
