import { AxiosError, isAxiosError } from 'axios'
import * as v from 'valibot'

import { createHttp, okOrMissing } from './http'
import BackendError from '../utils/account/BackendError'
import { remotePathOf } from '../utils/sync/merge'
import { MINUTE_MS } from '../utils/time/units'

// The usual 10 s would not carry a few megabytes over a poor connection.
const PHOTO_TIMEOUT_MS = 3 * MINUTE_MS

const REASONS = { 401: 'unauthorised', 413: 'tooLarge', 429: 'tooMany' }

const Id = v.pipe(v.string(), v.uuid())
const Session = v.object({ token: v.string(), userId: Id })

const Tombstone = v.object({ id: Id, deleted: v.literal(true) })
const Entry = v.object({
  id: Id,
  deleted: v.literal(false),
  takenAt: v.number(),
  place: v.object({
    name: v.nullable(v.string()),
    lat: v.number(),
    lon: v.number(),
    timezone: v.string(),
  }),
  placeId: v.nullable(v.string()),
  rating: v.number(),
  note: v.string(),
  sky: v.nullable(v.object({ score: v.number(), hidden: v.nullable(v.string()) })),
  needsLookup: v.boolean(),
  updatedAt: v.number(),
  photo: v.nullable(v.object({ id: Id, updatedAt: v.number() })),
})
const Page = v.object({
  entries: v.array(v.variant('deleted', [Entry, Tombstone])),
  cursor: v.nullable(v.string()),
  hasMore: v.boolean(),
  isFromStart: v.boolean(),
})

function reasonOf(error) {
  if (error.response) return REASONS[error.response.status] ?? 'failed'
  return isAxiosError(error) && error.code !== AxiosError.ECONNABORTED ? 'offline' : 'failed'
}

function explain(error) {
  throw new BackendError(reasonOf(error), { cause: error })
}

function createCalls(baseUrl, { token, signal } = {}) {
  const http = createHttp(baseUrl)
  if (token) http.defaults.headers.common.Authorization = `Bearer ${token}`

  const call = (config, read) =>
    http
      .request({ ...config, signal })
      .then(read)
      .catch(explain)
  return {
    call,
    ask: (config, schema) => call(config, ({ data }) => v.parse(schema, data)),
    // A Wi-Fi login page answers 200 to anything, so only the backend's own 204 counts as done.
    send: (config) => call({ ...config, validateStatus: (status) => status === 204 }, () => {}),
  }
}

function signedInApi({ call, ask, send }) {
  return {
    pull: (since) => ask({ url: '/journal', params: { since } }, Page),
    saveEntry: (id, fields) => send({ method: 'put', url: `/journal/${id}`, data: fields }),
    deleteEntry: (id) => send({ method: 'delete', url: `/journal/${id}` }),

    uploadPhoto(id, photoStamp, bytes) {
      return send({
        method: 'put',
        url: remotePathOf(id),
        params: { photoId: photoStamp.id, updatedAt: photoStamp.updatedAt },
        headers: { 'Content-Type': 'image/jpeg' },
        // Given a view, axios would send the whole buffer behind it.
        data: new Uint8Array(bytes).buffer,
        timeout: PHOTO_TIMEOUT_MS,
      })
    },

    /** Null if the entry no longer has that photo. */
    downloadPhoto(id, photoId) {
      const config = {
        url: remotePathOf(id),
        params: { photoId },
        responseType: 'arraybuffer',
        validateStatus: okOrMissing,
        timeout: PHOTO_TIMEOUT_MS,
      }
      return call(config, ({ status, data }) => (status === 404 ? null : new Uint8Array(data)))
    },

    signOut: () => send({ method: 'delete', url: '/auth/session' }),
    deleteAccount: () => send({ method: 'delete', url: '/account' }),
  }
}

/** The backend's accounts and journals. A call that does not work rejects with a BackendError. */
export function createAccountApi(baseUrl) {
  const { ask, send } = createCalls(baseUrl)

  return {
    sendCode: (email, language) =>
      send({ method: 'post', url: '/auth/code', data: { email, language } }),

    verifyCode: (email, code) =>
      ask({ method: 'post', url: '/auth/verify', data: { email, code } }, Session),

    /** The calls that need a session. `signal` calls them off. */
    withToken: (token, signal) => signedInApi(createCalls(baseUrl, { token, signal })),
  }
}
