import { randomBytes } from 'node:crypto'

import {
  administer,
  DATABASE_NAME,
  prepareSampleDatabase,
  takingTurns,
  urlOfDatabase,
} from '../../dev/server/database.mjs'
import { migrate } from '../../server/database.js'

// The sample places take a while to import, so they are kept in a database to copy from.
const PLACES_TEMPLATE = `${DATABASE_NAME}_places`

// PostgreSQL copies a database only while nobody is connected to it.
function copyPlacesTemplate(name) {
  return takingTurns(PLACES_TEMPLATE, async () => {
    await prepareSampleDatabase(PLACES_TEMPLATE)
    await administer(`create database ${name} template "${PLACES_TEMPLATE}" strategy file_copy`)
  })
}

/** A migrated database of its own, empty unless `withPlaces`. */
export async function createThrowawayDatabase({ withPlaces = false } = {}) {
  const name = `rimlight_test_${randomBytes(6).toString('hex')}`
  await (withPlaces ? copyPlacesTemplate(name) : administer(`create database ${name}`))
  await migrate(urlOfDatabase(name))

  return { url: urlOfDatabase(name), drop: () => administer(`drop database ${name} with (force)`) }
}
