/** @jest-environment ./test/support/serverEnvironment.mjs */

import { once } from 'node:events'
import { createServer } from 'node:http'

import { createAccountApi } from '../../../services/accountApi'
import { anEntry } from '../../fixtures/entries'

const EMAIL = 'sunset@example.com'

/** Why a call fails against a loopback server that handles every request with `respond`. */
async function reasonWhen(respond, call) {
  const stub = createServer((request, response) => respond(response))
  await once(stub.listen(0, '127.0.0.1'), 'listening')
  const backend = createAccountApi(`http://127.0.0.1:${stub.address().port}`).withToken('token')

  const error = await call(backend).catch((caught) => caught)
  stub.close().closeAllConnections()
  return error?.reason
}

const deleteEntry = (backend) => backend.deleteEntry(anEntry().id)
const loginPage = (response) => response.end('<html>Accept our terms</html>')

test.each([
  [401, 'unauthorised'],
  [413, 'tooLarge'],
  [429, 'tooMany'],
  [502, 'failed'],
])('a %i is reported as %s', async (status, reason) => {
  expect(await reasonWhen((response) => response.writeHead(status).end(), deleteEntry)).toBe(reason)
})

test('a dropped connection is reported as offline', async () => {
  expect(await reasonWhen((response) => response.destroy(), deleteEntry)).toBe('offline')
})

test('a Wi-Fi login page is not taken for a write that worked', async () => {
  expect(await reasonWhen(loginPage, deleteEntry)).toBe('failed')
})

test('a Wi-Fi login page is not taken for an empty journal', async () => {
  expect(await reasonWhen(loginPage, (backend) => backend.pull(null))).toBe('failed')
})

describe('with the real server', () => {
  let server
  let api
  let token
  beforeAll(async () => {
    server = await startServer()
    api = createAccountApi(server.url)
  })
  afterAll(() => server.close())

  beforeEach(async () => {
    await api.sendCode(EMAIL, 'fr')
    token = (await api.verifyCode(EMAIL, server.mail.codeFor(EMAIL))).token
  })

  test.each(['signOut', 'deleteAccount'])('after %s the token is refused', async (call) => {
    await api.withToken(token)[call]()

    await expect(api.withToken(token).pull(null)).rejects.toMatchObject({ reason: 'unauthorised' })
  })

  test('a photo that the server does not have is null', async () => {
    const { id, photoId } = anEntry()

    expect(await api.withToken(token).downloadPhoto(id, photoId)).toBeNull()
  })

  test('a call that is called off counts as offline', async () => {
    const backend = api.withToken(token, AbortSignal.abort())

    await expect(backend.pull(null)).rejects.toMatchObject({ reason: 'offline' })
  })
})
