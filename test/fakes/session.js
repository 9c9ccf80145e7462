export function fakeSession(token = null) {
  const session = {
    token,
    read: async () => session.token,
    async save(newToken) {
      session.token = newToken
    },
    async clear() {
      session.token = null
    },
  }
  return session
}
