import { fileURLToPath } from 'node:url'

import { runner } from 'node-pg-migrate'
import pg from 'pg'

// The phone gives up after 10 s, so a request should fail well before that.
const CONNECT_TIMEOUT_MS = 3000

export function connect(databaseUrl) {
  return new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS })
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
  // A lost connection fails the next query. Unheard, its event would also end the process.
  const ignore = () => {}
  client.on('error', ignore)
  try {
    await client.query('begin')
    const result = await work(client)
    await client.query('commit')
    return result
  } catch (error) {
    await client.query('rollback').catch(ignore)
    throw error
  } finally {
    client.off('error', ignore)
    client.release()
  }
}
