import { HttpError } from '../errors.js'
import { GEONAMES_CREDIT } from '../geocode/geoNames.js'
import { errorReply, listOf, object, text } from '../schemas.js'

const health = {
  summary: 'Whether this copy can serve requests',
  response: { 200: object({ status: text }), 503: errorReply('PostgreSQL does not answer') },
}

const subject = { type: 'string', enum: ['weather', 'places', 'terrain', 'streets'] }

const credits = {
  summary: 'The sources of the data',
  response: { 200: listOf(object({ subject, name: text, licence: text, url: text })) },
}

export default async function aboutRoutes(app, { db, weather, terrain, streets }) {
  // A load balancer asks every few seconds, from one address.
  const unmetered = { logLevel: 'warn', config: { rateLimit: false } }

  app.get('/health', { schema: health, ...unmetered }, async () => {
    await db.query('select').catch(() => {
      throw new HttpError(503, 'The database does not answer.')
    })
    return { status: 'ok' }
  })

  app.get('/credits', { schema: credits }, async () =>
    [weather.credit, GEONAMES_CREDIT, terrain?.credit, streets?.credit].filter(Boolean).flat()
  )

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger())
}
