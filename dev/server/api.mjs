import cors from '@fastify/cors'

import { sampleStreets } from './sampleStreets.mjs'
import { sampleTerrain } from './sampleTerrain.mjs'
import { sampleWeather } from './sampleWeather.mjs'
import { buildApp } from '../../server/app.js'
import { connect } from '../../server/database.js'
import { openMeteo } from '../../server/forecast/openMeteo.js'
import { openTerrain } from '../../server/horizon/terrainArchive.js'
import { openStreets } from '../../server/streets/streetsArchive.js'

/** The real API over sample sources, each of which gives way when its variable is set. */
export async function startDevApi({ databaseUrl, host, port, now }) {
  const { WEATHER_URL, TERRAIN_FILE, STREETS_FILE } = process.env
  const db = connect(databaseUrl)
  const app = buildApp({
    db,
    now,
    weather: WEATHER_URL ? openMeteo(WEATHER_URL) : sampleWeather,
    terrain: TERRAIN_FILE ? await openTerrain(TERRAIN_FILE) : sampleTerrain(),
    streets: STREETS_FILE ? await openStreets(STREETS_FILE) : sampleStreets(),
    logger: { level: 'warn' },
  })

  // Only the browser preview needs this.
  app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'] })
  app.addHook('onClose', () => db.end())

  return { db, url: await app.listen({ host, port }), close: () => app.close() }
}
