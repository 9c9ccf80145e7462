import { fileURLToPath } from 'node:url'

import cors from '@fastify/cors'

import { startMailCatcher } from './mailCatcher.mjs'
import { sampleStreets } from './sampleStreets.mjs'
import { sampleTerrain } from './sampleTerrain.mjs'
import { sampleWeather } from './sampleWeather.mjs'
import { buildApp } from '../../server/app.js'
import { smtpMailer } from '../../server/auth/smtpMailer.js'
import { connect } from '../../server/database.js'
import { openMeteo } from '../../server/forecast/openMeteo.js'
import { openTerrain } from '../../server/horizon/terrainArchive.js'
import { photoFolder } from '../../server/journal/photoFolder.js'
import { openStreets } from '../../server/streets/streetsArchive.js'

const DEV_PHOTO_DIR = fileURLToPath(new URL('../.data/photos', import.meta.url))

const printCode = ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`)

/** The real API over sample sources, each of which gives way when its variable is set. */
export async function startDevApi({ databaseUrl, host, port, now, onMail = printCode }) {
  const { WEATHER_URL, TERRAIN_FILE, STREETS_FILE, SMTP_URL, MAIL_FROM, PHOTO_DIR } = process.env
  const db = connect(databaseUrl)
  const mail = await startMailCatcher({ onMail })
  const app = buildApp({
    db,
    now,
    weather: WEATHER_URL ? openMeteo(WEATHER_URL) : sampleWeather,
    terrain: TERRAIN_FILE ? await openTerrain(TERRAIN_FILE) : sampleTerrain(),
    streets: STREETS_FILE ? await openStreets(STREETS_FILE) : sampleStreets(),
    mailer: smtpMailer(SMTP_URL ?? mail.url, MAIL_FROM ?? 'rimlight@example.com'),
    photos: photoFolder(PHOTO_DIR ?? DEV_PHOTO_DIR),
    logger: { level: 'warn' },
  })

  // Only the browser preview needs this.
  app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'] })
  app.addHook('onClose', () => Promise.all([db.end(), mail.close()]))

  return { db, mail, url: await app.listen({ host, port }), close: () => app.close() }
}
