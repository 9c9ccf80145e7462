import { normalizeIP } from '@fastify/rate-limit'
import { CODE_DIGITS, readCode, readEmail } from '@rimlight/utils/account/credentials.js'

import { codeMail, MAIL_LANGUAGES } from './codeMail.js'
import { randomCode, redeemCode, saveCode } from './codes.js'
import { CODES_A_NETWORK, CODES_AN_EMAIL, refund, spend, TRIES_A_NETWORK } from './limits.js'
import { openSession } from './sessions.js'
import { HttpError } from '../errors.js'
import { emptyReply, errorReply, object, text, uuid } from '../schemas.js'

const sendCode = {
  summary: 'Emails a sign-in code',
  body: object({ email: text, language: { type: 'string', enum: MAIL_LANGUAGES, default: 'en' } }),
  response: {
    204: emptyReply('Sent, whether or not the address has an account'),
    429: errorReply('Too many codes for this address or network'),
    503: errorReply('The mail server did not take the message'),
  },
}

const verifyCode = {
  summary: 'Trades a code for a session token',
  body: object({ email: text, code: text }),
  response: {
    200: object({ token: text, userId: uuid }),
    401: errorReply('The code is wrong, used, expired or out of tries'),
    429: errorReply('Too many tries from this network'),
  },
}

function emailIn(body) {
  const email = readEmail(body.email)
  if (!email) throw new HttpError(400, 'body/email must be one email address')
  return email
}

export default async function authRoutes(app, sources) {
  app.post('/auth/code', { schema: sendCode }, async ({ body, ip, log }, reply) => {
    const email = emailIn(body)
    await spend(sources, CODES_A_NETWORK, normalizeIP(ip))
    for (const limit of CODES_AN_EMAIL) await spend(sources, limit, email)

    const code = randomCode()
    try {
      await sources.mailer.sendMail({ to: email, ...codeMail(code, body.language) })
    } catch (error) {
      log.error({ err: error }, 'Could not send a sign-in code')
      for (const limit of CODES_AN_EMAIL) await refund(sources, limit, email)
      throw new HttpError(503, 'The code could not be sent.')
    }
    await saveCode(sources, email, code)
    return reply.code(204).send()
  })

  app.post('/auth/verify', { schema: verifyCode }, async ({ body, ip }) => {
    const email = emailIn(body)
    const code = readCode(body.code)
    if (!code) throw new HttpError(400, `body/code must have ${CODE_DIGITS} digits`)
    await spend(sources, TRIES_A_NETWORK, normalizeIP(ip))

    const isRight = await redeemCode(sources, email, code)
    if (!isRight) throw new HttpError(401, 'That code is wrong or has expired.')
    return openSession(sources, email)
  })
}
