import { DAY_MS, HOUR_MS } from '@rimlight/utils/time/units.js'

const LIFETIMES = [
  { table: 'sign_in_codes', column: 'expires_at', days: 0 },
  { table: 'sign_in_limits', column: 'expires_at', days: 0 },
  { table: 'sessions', column: 'used_at', days: 365 },
  // Long enough to outlast any outage of the weather source.
  { table: 'forecasts', column: 'fetched_at', days: 7 },
  // Phones keep their own horizons, so a row is seldom read again.
  { table: 'horizons', column: 'fetched_at', days: 90 },
]

export async function clearOldRows(db, now) {
  for (const { table, column, days } of LIFETIMES) {
    await db.query(`delete from ${table} where ${column} < $1`, [new Date(now - days * DAY_MS)])
  }
}

/** Clears old rows now and every hour, and returns a function that stops it. */
export function startCleanUp(db, log) {
  const run = () =>
    clearOldRows(db, Date.now()).catch((error) => log.warn({ err: error }, 'The clean-up failed'))
  run()
  const timer = setInterval(run, HOUR_MS)
  return () => clearInterval(timer)
}
