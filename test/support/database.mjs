import { randomBytes } from 'node:crypto'

import {
  administer,
  DATABASE_NAME,
  prepareSampleDatabase,
  urlOfDatabase,
} from '../../dev/server/database.mjs'
import { migrate } from '../../server/database.js'

// The sample places take a while to import, so they are kept in a database to copy from.
const PLACES_TEMPLATE = `${DATABASE_NAME}_places`

/** A migrated database of its own, empty unless `withPlaces`. */
export async function createThrowawayDatabase({ withPlaces = false } = {}) {
  const name = `rimlight_test_${randomBytes(6).toString('hex')}`
  if (withPlaces) await prepareSampleDatabase(PLACES_TEMPLATE)
  await administer(
    `create database ${name} template "${withPlaces ? PLACES_TEMPLATE : 'template0'}" strategy file_copy`
  )
  await migrate(urlOfDatabase(name))

  return { url: urlOfDatabase(name), drop: () => administer(`drop database ${name} with (force)`) }
}
