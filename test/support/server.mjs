import { createThrowawayDatabase } from './database.mjs'
import { sampleWeather } from '../../dev/server/sampleWeather.mjs'
import { buildApp } from '../../server/app.js'
import { connect } from '../../server/database.js'

/** The real server on loopback, over a throwaway database. Other options go to `buildApp`. */
export async function startServer({ withPlaces, ...options } = {}) {
  const database = await createThrowawayDatabase({ withPlaces })
  const db = connect(database.url)
  const app = buildApp({ db, weather: sampleWeather, terrain: null, streets: null, ...options })
  const url = await app.listen({ host: '127.0.0.1', port: 0 })

  async function close() {
    await app.close()
    await db.end()
    await database.drop()
  }

  return { app, db, url, close, get: (path) => fetch(url + path) }
}
