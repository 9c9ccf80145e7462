function requestWith(body, headers) {
  if (body === undefined) return { headers }
  const isPhoto = ArrayBuffer.isView(body)
  return {
    headers: { ...headers, 'content-type': isPhoto ? 'image/jpeg' : 'application/json' },
    body: isPhoto ? body : JSON.stringify(body),
  }
}

/** Plain HTTP calls to a server whose mail goes to the catcher `mail`. Bytes are sent as a JPEG. */
export function createClient(url, mail, headers = {}) {
  const send = (method, path, body) => fetch(url + path, { method, ...requestWith(body, headers) })
  const withHeaders = (more) => createClient(url, mail, { ...headers, ...more })

  /** A client that is signed in, with its `token` and `userId`. */
  async function signIn(email) {
    await send('POST', '/auth/code', { email })
    const reply = await send('POST', '/auth/verify', { email, code: mail.codeFor(email) })
    if (!reply.ok) throw new Error(`Could not sign in: ${await reply.text()}`)
    const { token, userId } = await reply.json()
    return { token, userId, ...withHeaders({ authorization: `Bearer ${token}` }) }
  }

  return {
    send,
    signIn,
    withHeaders,
    get: (path) => send('GET', path),
    getJson: async (path) => (await send('GET', path)).json(),
  }
}
