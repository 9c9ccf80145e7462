// An entry goes from 'local' through 'uploading' to 'synced' or 'failed'. While it is 'uploading',
// `failures` counts the tries that failed and `retryAt` is the time of the next. A 'failed' entry
// with `isTooLarge` is not worth another.

import { photoStampOf, remotePathOf } from './merge.js'
import { MINUTE_MS, SECOND_MS } from '../time/units.js'

export const RETRY_DELAYS_MS = [
  5 * SECOND_MS,
  15 * SECOND_MS,
  MINUTE_MS,
  3 * MINUTE_MS,
  10 * MINUTE_MS,
]
const LONGEST_DELAY_MS = Math.max(...RETRY_DELAYS_MS)

export const isPending = ({ syncState }) => syncState === 'local' || syncState === 'uploading'

export const canRetry = (entry) => entry.syncState === 'failed' && !entry.isTooLarge

/** When a pending entry should next be sent. */
export function dueAt(entry, now) {
  // A longer wait means that the phone's clock has been put back.
  const isWaiting = entry.syncState === 'uploading' && entry.retryAt - now <= LONGEST_DELAY_MS
  return isWaiting ? Math.max(entry.retryAt, now) : now
}

export function startedUpload(entry, now) {
  return {
    ...entry,
    syncState: 'uploading',
    hasLeftPhone: true,
    photoStamp: photoStampOf(entry),
    failures: entry.syncState === 'local' ? 0 : entry.failures,
    retryAt: now,
    isTooLarge: false,
  }
}

// The user may have edited or deleted the entry while it was on its way.
const isStillUploading = (entry) => entry?.syncState === 'uploading'

export function finishedUpload(entry, sent) {
  if (entry?.photoId !== sent.photoId) return entry

  const remotePath = sent.localPhotoUri ? remotePathOf(entry.id) : entry.remotePath
  if (!isStillUploading(entry)) return { ...entry, remotePath }
  return { ...entry, remotePath, syncState: 'synced', isListed: false }
}

/** Being offline or signed out is no fault of the entry, and uses up no retry. */
export function interruptedUpload(entry) {
  return isStillUploading(entry) && entry.failures === 0 ? { ...entry, syncState: 'local' } : entry
}

export function failedUpload(entry, { isTooLarge }, now) {
  if (!isStillUploading(entry)) return entry

  const isFinal = isTooLarge || entry.failures >= RETRY_DELAYS_MS.length
  // A tombstone is not on screen, so nobody could retry it by hand.
  if (isFinal && !entry.deleted) return { ...entry, syncState: 'failed', isTooLarge }

  const delayMs = RETRY_DELAYS_MS[entry.failures] ?? LONGEST_DELAY_MS
  return { ...entry, failures: entry.failures + 1, retryAt: now + delayMs }
}
