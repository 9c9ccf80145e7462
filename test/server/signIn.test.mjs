import assert from 'node:assert/strict'
import { after, beforeEach, test } from 'node:test'

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/time/units.js'
import { startServer } from '../support/server.mjs'

const EMAIL = 'sunset@example.com'

let now = Date.parse('2027-03-20T12:00:00Z')
const server = await startServer({ now: () => now })
after(server.close)

// Every limit starts afresh.
beforeEach(() => {
  now += DAY_MS
})

const askForCode = (email = EMAIL, client = server) => client.send('POST', '/auth/code', { email })
const verify = (code, email = EMAIL) => server.send('POST', '/auth/verify', { email, code })
const wrongCode = (code) => (code === '000000' ? '000001' : '000000')

async function freshCode() {
  await askForCode()
  return server.mail.codeFor(EMAIL)
}

async function statusesOf(count, send) {
  const replies = await Promise.all(Array.from({ length: count }, (_, index) => send(index)))
  return replies.map(({ status }) => status).sort()
}

test('the emailed code gives a token that opens the journal', async () => {
  const { token } = await (await verify(await freshCode())).json()
  const reply = await server.withHeaders({ authorization: `Bearer ${token}` }).get('/journal')

  assert.equal(reply.status, 200)
})

test('codes have six digits and are not all the same', async () => {
  const codes = [await freshCode(), await freshCode(), await freshCode()]

  assert.match(codes.join(), /^\d{6},\d{6},\d{6}$/)
  assert.ok(new Set(codes).size > 1)
})

test("the mail is in the app's language", async () => {
  await server.send('POST', '/auth/code', { email: EMAIL, language: 'es' })

  assert.match(server.mail.messages.at(-1).subject, /es tu código de Rimlight/)
})

test('an address matches whatever its case or stray spaces', async () => {
  const { userId } = await server.signIn(EMAIL)
  await askForCode(' Sunset@Example.COM\n')
  const reply = await verify(server.mail.codeFor(EMAIL), 'SUNSET @example.com ')

  assert.equal((await reply.json()).userId, userId)
})

test('the reply is the same with or without an account', async () => {
  await server.signIn(EMAIL)
  const describe = async (reply) => [reply.status, await reply.text()]

  assert.deepEqual(
    await describe(await askForCode(EMAIL)),
    await describe(await askForCode('stranger@example.com'))
  )
})

test('a code works once, even when it is sent several times at once', async () => {
  const code = await freshCode()

  assert.deepEqual(await statusesOf(3, () => verify(code)), [200, 401, 401])
})

test('a code expires after ten minutes', async () => {
  const code = await freshCode()
  now += 10 * MINUTE_MS

  assert.equal((await verify(code)).status, 401)
})

test('a code survives four wrong tries', async () => {
  const code = await freshCode()
  await statusesOf(4, () => verify(wrongCode(code)))

  assert.equal((await verify(code)).status, 200)
})

test('a code is dead after five wrong tries', async () => {
  const code = await freshCode()
  await statusesOf(5, () => verify(wrongCode(code)))

  assert.equal((await verify(code)).status, 401)
})

test("one address's code does not sign in another", async () => {
  assert.equal((await verify(await freshCode(), 'other@example.com')).status, 401)
})

test('an address gets five codes an hour, across all copies of the server', async () => {
  const copies = [server, await server.startCopy()]
  const statuses = await statusesOf(6, (index) => askForCode(EMAIL, copies[index % 2]))

  assert.deepEqual(statuses, [204, 204, 204, 204, 204, 429])
})

test('an address gets ten codes a day', async () => {
  await statusesOf(5, () => askForCode())
  now += HOUR_MS
  const secondHour = await statusesOf(5, () => askForCode())
  now += HOUR_MS

  assert.deepEqual([secondHour.at(-1), (await askForCode()).status], [204, 429])
})

test('one network cannot mail more than 60 addresses an hour', async () => {
  const quick = await server.startCopy({ mailer: { sendMail: async () => {} } })
  const statuses = await statusesOf(61, (index) => askForCode(`${index}@example.com`, quick))

  assert.deepEqual(statuses.slice(-2), [204, 429])
})

test("a mail server that is down uses up none of an address's codes", async () => {
  const sendMail = () => Promise.reject(new Error('Connection refused'))
  const broken = await server.startCopy({ mailer: { sendMail } })
  const statuses = await statusesOf(5, () => askForCode(EMAIL, broken))

  assert.deepEqual([statuses[0], (await askForCode()).status], [503, 204])
})

for (const email of [
  'sunset',
  'a@example.com,b@example.com',
  'a@example.com\r\nBcc: b@example.com',
]) {
  test(`${JSON.stringify(email)} gets a 400 that names email`, async () => {
    const reply = await askForCode(email)

    assert.equal(reply.status, 400)
    assert.match((await reply.json()).message, /email/)
  })
}

test('what the database holds of a session cannot be used as its token', async () => {
  const { userId } = await server.signIn('hashed@example.com')
  const { rows } = await server.db.query('select token_hash from sessions where account_id = $1', [
    userId,
  ])
  const thief = server.withHeaders({ authorization: `Bearer ${rows[0].token_hash}` })

  assert.equal((await thief.get('/journal')).status, 401)
})

test("signing out ends that phone's session only", async () => {
  const phones = [await server.signIn(EMAIL), await server.signIn(EMAIL)]
  await phones[0].send('DELETE', '/auth/session')

  assert.equal((await phones[0].get('/journal')).status, 401)
  assert.equal((await phones[1].get('/journal')).status, 200)
})
