import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { createClient } from './client.mjs'
import { createThrowawayDatabase } from './database.mjs'
import { startMailCatcher } from '../../dev/server/mailCatcher.mjs'
import { sampleWeather } from '../../dev/server/sampleWeather.mjs'
import { buildApp } from '../../server/app.js'
import { smtpMailer } from '../../server/auth/smtpMailer.js'
import { connect } from '../../server/database.js'
import { photoFolder } from '../../server/journal/photoFolder.js'

/**
 * The real server on loopback, over a throwaway database, photo folder and mail catcher. Other
 * options go to `buildApp`.
 */
export async function startServer({ withPlaces, ...options } = {}) {
  const database = await createThrowawayDatabase({ withPlaces })
  const db = connect(database.url)
  const mail = await startMailCatcher()
  const photoDir = await mkdtemp(path.join(tmpdir(), 'rimlight-photos-'))
  const sources = {
    db,
    weather: sampleWeather,
    terrain: null,
    streets: null,
    mailer: smtpMailer(mail.url, 'rimlight@example.com'),
    photos: photoFolder(photoDir),
    ...options,
  }
  const apps = []

  /** One more copy of the server, on the same database. */
  async function startCopy(changes) {
    const app = buildApp({ ...sources, ...changes })
    apps.push(app)
    const url = await app.listen({ host: '127.0.0.1', port: 0 })
    return { app, url, ...createClient(url, mail) }
  }

  async function close() {
    await Promise.all(apps.map((app) => app.close()))
    await Promise.all([db.end(), mail.close(), rm(photoDir, { recursive: true })])
    await database.drop()
  }

  return { ...(await startCopy()), db, mail, photoDir, startCopy, close }
}
