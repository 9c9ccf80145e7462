import { randomInt } from 'node:crypto'

import { CODE_DIGITS, CODE_LIFE_MINUTES } from '@rimlight/utils/account/credentials.js'
import { MINUTE_MS } from '@rimlight/utils/time/units.js'

import { hashOf } from './hash.js'

const TRIES_A_CODE = 5

export const randomCode = () => String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0')

/** Makes this the address's one valid code. */
export async function saveCode({ db, now }, email, code) {
  await db.query(
    `insert into sign_in_codes (email_hash, code_hash, tries, expires_at) values ($1, $2, 0, $3)
     on conflict (email_hash) do update set code_hash = $2, tries = 0, expires_at = $3`,
    [hashOf(email), hashOf(email + code), new Date(now() + CODE_LIFE_MINUTES * MINUTE_MS)]
  )
}

/** Whether the code is right. A wrong one costs a try and the right one costs them all. */
export async function redeemCode({ db, now }, email, code) {
  const { rows } = await db.query(
    `update sign_in_codes set tries = case when code_hash = $2 then $3 else tries + 1 end
     where email_hash = $1 and tries < $3 and expires_at > $4
     returning code_hash = $2 as is_right`,
    [hashOf(email), hashOf(email + code), TRIES_A_CODE, new Date(now())]
  )
  return rows[0]?.is_right ?? false
}
