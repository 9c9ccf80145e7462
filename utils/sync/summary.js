import { hasPhotoToFetch } from './merge.js'
import { canRetry, isPending } from './uploadStates.js'

/** The one thing that Settings says about sync, as `{ state, count }`. */
export function syncSummary(entries, { problem, syncedAt }) {
  const countOf = (test) => entries.filter(test).length
  const left = countOf((entry) => isPending(entry) || hasPhotoToFetch(entry))
  const failed = countOf(canRetry)
  const tooLarge = countOf((entry) => entry.syncState === 'failed') - failed

  if (problem) return { state: problem }
  if (left > 0) return { state: 'syncing', count: left }
  if (failed > 0) return { state: 'failed', count: failed }
  if (tooLarge > 0) return { state: 'tooLarge', count: tooLarge }
  return { state: syncedAt ? 'upToDate' : 'starting' }
}
