import { randomBytes } from 'node:crypto'

import { DAY_MS } from '@rimlight/utils/time/units.js'

import { hashOf } from './hash.js'
import { HttpError } from '../errors.js'
import { errorReply } from '../schemas.js'

const TOKEN_BYTES = 32

export const signedOutError = () => new HttpError(401, 'Sign in again.')

/** Opens a session, and an account if the address has none. */
export async function openSession({ db, now }, email) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url')
  const { rows } = await db.query(
    `with account as (
       insert into accounts (email) values ($1)
       on conflict (email) do update set email = $1
       returning id
     )
     insert into sessions (token_hash, account_id, used_at) select $2, id, $3 from account
     returning account_id`,
    [email, hashOf(token), new Date(now())]
  )
  return { token, userId: rows[0].account_id }
}

async function sessionOf({ db, now }, authorization = '') {
  const tokenHash = hashOf(authorization.replace(/^Bearer /i, ''))
  const { rows } = await db.query(
    'select account_id, used_at from sessions where token_hash = $1',
    [tokenHash]
  )
  if (rows.length === 0) throw signedOutError()

  // The clean-up needs only the day of the last use, which spares a write on most requests.
  if (now() - rows[0].used_at > DAY_MS) {
    await db.query('update sessions set used_at = $2 where token_hash = $1', [
      tokenHash,
      new Date(now()),
    ])
  }
  return { tokenHash, accountId: rows[0].account_id }
}

/** Makes every route of this plugin need a token, and gives it `request.session`. */
export function requireSession(app, sources) {
  app.decorateRequest('session', null)
  app.addHook('onRoute', ({ schema }) => {
    schema.security = [{ session: [] }]
    schema.response[401] = errorReply('The token is missing or no longer valid')
  })
  // This comes after the rate limit, and before any of the body is read.
  app.addHook('preParsing', async (request) => {
    request.session = await sessionOf(sources, request.headers.authorization)
  })
}
