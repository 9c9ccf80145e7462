import closeWithGrace from 'close-with-grace'

import { buildApp } from './app.js'
import { connect, migrate } from './database.js'
import { openMeteo } from './forecast/openMeteo.js'
import { openTerrain } from './horizon/terrainArchive.js'
import { readSettings } from './settings.js'
import { openStreets } from './streets/streetsArchive.js'

const settings = readSettings()
await migrate(settings.DATABASE_URL)

const db = connect(settings.DATABASE_URL)
const app = buildApp({
  db,
  weather: openMeteo(settings.WEATHER_URL),
  terrain: settings.TERRAIN_FILE ? await openTerrain(settings.TERRAIN_FILE) : null,
  streets: settings.STREETS_FILE ? await openStreets(settings.STREETS_FILE) : null,
})

closeWithGrace(async () => {
  await app.close()
  await db.end()
})
await app.listen({ host: '0.0.0.0', port: settings.PORT })
