import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'
import pg from 'pg'

// The phone gives up after 10 s, so a request should fail well before that.
const CONNECT_TIMEOUT_MS = 3000

// A lost connection fails its query, and the pool opens another. Left unheard, its error event would
// also end the process.
const ignore = () => {}

export function connect(databaseUrl, { queryTimeoutMs } = {}) {
  const options = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
  }
  return new pg.Pool(options)
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore))
}

/** Safe for several copies of the server to run at once: each waits for the lock. */
export function migrate(databaseUrl) {
  return runner({
    databaseUrl,
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    checkOrder: false,
    log: () => {},
  })
}

/** Runs `work(client)`, and keeps all that it wrote or none. */
export async function inTransaction(db, work) {
  const client = await db.connect()
  try {
    await client.query('begin')
    const result = await work(client)
    await client.query('commit')
    client.release()
    return result
  } catch (error) {
    // This closes the connection, which rolls back even where a rollback could not be sent.
    client.release(error)
    throw error
  }
}
