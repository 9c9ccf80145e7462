// Sign-in limits are counted in PostgreSQL, so that they hold across copies of the server.

import { DAY_MS, HOUR_MS } from '@rimlight/utils/time/units.js'

import { hashOf } from './hash.js'
import { HttpError } from '../errors.js'

// A whole campus or carrier can share one network address, so those limits are loose.
export const CODES_A_NETWORK = { name: 'codes', most: 60, windowMs: HOUR_MS }
export const TRIES_A_NETWORK = { name: 'tries', most: 200, windowMs: HOUR_MS }
// With five tries a code, a guesser has one chance in 20,000 a day.
export const CODES_AN_EMAIL = [
  { name: 'hourly', most: 5, windowMs: HOUR_MS },
  { name: 'daily', most: 10, windowMs: DAY_MS },
]

const keyOf = (limit, subject) => hashOf(`${limit.name} ${subject}`)

/** Counts one use by `subject`, and refuses it if that is past the limit. */
export async function spend({ db, now }, limit, subject) {
  const { rows } = await db.query(
    `insert into sign_in_limits as held (key_hash, used, expires_at) values ($1, 1, $3)
     on conflict (key_hash) do update set
       used = case when held.expires_at > $2 then held.used + 1 else 1 end,
       expires_at = case when held.expires_at > $2 then held.expires_at else $3 end
     returning used`,
    [keyOf(limit, subject), new Date(now()), new Date(now() + limit.windowMs)]
  )
  if (rows[0].used > limit.most) throw new HttpError(429, 'Too many attempts. Try again later.')
}

export async function refund({ db }, limit, subject) {
  await db.query('update sign_in_limits set used = used - 1 where key_hash = $1', [
    keyOf(limit, subject),
  ])
}
