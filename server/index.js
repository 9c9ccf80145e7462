import { access, constants, mkdir } from 'node:fs/promises'

import closeWithGrace from 'close-with-grace'

import { buildApp } from './app.js'
import { smtpMailer } from './auth/smtpMailer.js'
import { startCleanUp } from './cleanUp.js'
import { connect, migrate } from './database.js'
import { openMeteo } from './forecast/openMeteo.js'
import { openTerrain } from './horizon/terrainArchive.js'
import { photoFolder } from './journal/photoFolder.js'
import { readSettings } from './settings.js'
import { openStreets } from './streets/streetsArchive.js'

// A database that has stalled must not hold every connection for ever.
const QUERY_TIMEOUT_MS = 30000

async function openPhotoFolder(folder) {
  await mkdir(folder, { recursive: true })
  await access(folder, constants.W_OK)
  return photoFolder(folder)
}

async function openDatabase(url) {
  await migrate(url)
  return connect(url, { queryTimeoutMs: QUERY_TIMEOUT_MS })
}

async function openSources(settings) {
  async function open(name, opener) {
    try {
      return settings[name] ? await opener(settings[name]) : null
    } catch (error) {
      throw new Error(`Cannot use ${name}: ${error.message || error.code}`)
    }
  }

  return {
    weather: openMeteo(settings.WEATHER_URL),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    photos: await open('PHOTO_DIR', openPhotoFolder),
    terrain: await open('TERRAIN_FILE', openTerrain),
    streets: await open('STREETS_FILE', openStreets),
    db: await open('DATABASE_URL', openDatabase),
  }
}

async function start() {
  const settings = readSettings()
  const sources = await openSources(settings)
  const app = buildApp({
    ...sources,
    logger: { level: 'info' },
    trustProxy: settings.TRUSTED_PROXIES,
  })
  const stopCleanUp = startCleanUp(sources.db, app.log)

  closeWithGrace({ logger: app.log }, async ({ err }) => {
    if (err) app.log.fatal({ err }, 'Stopping after an uncaught error')
    stopCleanUp()
    await app.close()
    await sources.db.end()
  })
  await app.listen({ host: settings.HOST, port: settings.PORT })
}

try {
  await start()
} catch (error) {
  console.error(error.message)
  process.exit(1)
}
