import pg from 'pg'

import { loadSamplePlacesOnce } from './samplePlaces.mjs'
import { connect, migrate } from '../../server/database.js'

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/rimlight_dev'

export const DATABASE_NAME = new URL(DATABASE_URL).pathname.slice(1)

/** The address of another database on the same server. */
export function urlOfDatabase(name) {
  return Object.assign(new URL(DATABASE_URL), { pathname: name }).href
}

async function connectAsAdministrator() {
  const client = new pg.Client(urlOfDatabase('postgres'))
  try {
    await client.connect()
    return client
  } catch (error) {
    const { host } = new URL(DATABASE_URL)
    throw new Error(
      `Cannot use PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`
    )
  }
}

/** Runs a statement in the server's maintenance database, where others are created and dropped. */
export async function administer(statement, values) {
  const client = await connectAsAdministrator()
  return client.query(statement, values).finally(() => client.end())
}

/** Runs `work` once no other process is doing the same for the database `name`. */
export async function takingTurns(name, work) {
  const client = await connectAsAdministrator()
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [name])
    return await work()
  } finally {
    await client.end()
  }
}

/** Creates and migrates a database if need be, and loads the sample places into it once. */
export async function prepareSampleDatabase(name) {
  const { rowCount } = await administer('select from pg_database where datname = $1', [name])
  if (rowCount === 0) await administer(`create database ${pg.escapeIdentifier(name)}`)
  await migrate(urlOfDatabase(name))

  const db = connect(urlOfDatabase(name))
  await loadSamplePlacesOnce(db).finally(() => db.end())
}
