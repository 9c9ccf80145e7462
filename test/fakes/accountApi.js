import BackendError from '../../utils/account/BackendError'

export const RIGHT_CODE = '482913'

function fakeJournal() {
  const entries = new Map()
  const photos = new Map()
  const changedIds = []

  function change(id, fields) {
    const held = entries.get(id) ?? { id, deleted: false, photo: null }
    if (!held.deleted) entries.set(id, { ...held, ...fields })
    changedIds.push(id)
  }

  const calls = {
    pull: (since) => ({
      entries: [...new Set(changedIds.slice(Number(since)))].map((id) => entries.get(id)),
      cursor: String(changedIds.length),
      hasMore: false,
      isFromStart: since === null,
    }),
    saveEntry: change,
    deleteEntry: (id) => change(id, { deleted: true }),
    uploadPhoto(id, photo, bytes) {
      photos.set(photo.id, bytes)
      change(id, { photo })
    },
    downloadPhoto: (id, photoId) => photos.get(photoId) ?? null,
  }
  return { entries, calls }
}

/**
 * A backend in memory, where an address is also its account's id and token. It settles no conflicts:
 * those are tested against the real server. `failures` maps a call's name, or `all`, to the reason
 * that it fails for, and `log` has the name of every call made.
 */
export function fakeAccountApi() {
  const journals = new Map()

  const failing = (calls) =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        async (...values) => {
          api.log.push(name)
          const reason = api.failures[name] ?? api.failures.all
          if (reason) throw new BackendError(reason)
          return call(...values)
        },
      ])
    )

  const api = {
    failures: {},
    log: [],

    journalOf(email) {
      if (!journals.has(email)) journals.set(email, fakeJournal())
      return journals.get(email)
    },

    ...failing({
      sendCode() {},
      verifyCode(email, code) {
        if (code !== RIGHT_CODE) throw new BackendError('unauthorised')
        return { token: email, userId: email }
      },
    }),

    withToken: (token) =>
      failing({
        ...api.journalOf(token).calls,
        signOut() {},
        deleteAccount: () => journals.delete(token),
      }),
  }
  return api
}
