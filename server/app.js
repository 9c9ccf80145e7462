import helmet from '@fastify/helmet'
import Fastify from 'fastify'

import authRoutes from './auth/routes.js'
import correctionRoutes from './corrections/routes.js'
import { createForecastCache } from './forecast/cache.js'
import forecastRoutes from './forecast/routes.js'
import geocodeRoutes from './geocode/routes.js'
import horizonRoutes from './horizon/routes.js'
import journalRoutes from './journal/routes.js'
import streetRoutes from './streets/routes.js'

const ROUTES = [
  forecastRoutes,
  geocodeRoutes,
  horizonRoutes,
  streetRoutes,
  correctionRoutes,
  authRoutes,
  journalRoutes,
]

/** The API over its sources: `db`, `weather`, and `terrain` and `streets`, which may be null. */
export function buildApp({ logger = false, now = Date.now, ...sources }) {
  const app = Fastify({ logger })
  sources.db.on('error', (error) =>
    app.log.warn({ code: error.code }, 'Lost a database connection')
  )
  const forecasts = createForecastCache({ ...sources, now })

  app.register(helmet)
  for (const routes of ROUTES) app.register(routes, { ...sources, forecasts, now })
  app.get('/health', async () => ({ status: 'ok' }))
  app.get('/credits', async () =>
    [sources.weather, sources.terrain, sources.streets].flatMap((source) => source?.credit ?? [])
  )
  return app
}
