import { create } from 'axios'

// Past this, the phone carries on with what it has.
const TIMEOUT_MS = 10000

export function createHttp(baseURL) {
  return create({ baseURL, timeout: TIMEOUT_MS })
}

/** For axios' `validateStatus`, where 404 means "no data here" and is no failure. */
export const okOrMissing = (status) => status === 200 || status === 404
