import oneAtATime from './oneAtATime'
import { exchange } from './sync/exchange'
import withSession from './sync/withSession'
import { recordSync, useAccount } from '../stores/account'
import { journal } from '../stores/journal'
import { reportSaveFailure } from '../stores/saveFailures'
import { canRetry, dueAt, isPending } from '../utils/sync/uploadStates'
import { SECOND_MS } from '../utils/time/units'

// While the app is open, this is how soon it notices that the connection is back.
const PENDING_RETRY_MS = 30 * SECOND_MS
// Keeps a backend that takes entries and never lists them from being asked without pause.
const SHORTEST_REST_MS = 3 * SECOND_MS

const isSyncOn = () => useAccount.getState().syncEnabled

function nextRetryAt(now) {
  const times = journal
    .all()
    .filter(isPending)
    .map((entry) => dueAt(entry, now))
  return times.length > 0 ? Math.max(Math.min(...times), now + SHORTEST_REST_MS) : null
}

async function outcomeOfSync(services) {
  try {
    await withSession(services, (phone) => isSyncOn() && exchange(phone))
    return { problem: null, syncedAt: Date.now(), retryAt: nextRetryAt(Date.now()) }
  } catch (error) {
    // What does not come from the backend comes from the phone's storage.
    const problem = error.reason ? 'pending' : 'storage'
    return { problem, retryAt: Date.now() + PENDING_RETRY_MS }
  }
}

/** Syncs if sync is on. A sync that cannot finish is marked pending, and does not reject. */
export const syncJournal = oneAtATime(async (services) => {
  if (!isSyncOn()) return
  recordSync({ retryAt: null })
  const outcome = await outcomeOfSync(services)
  if (isSyncOn()) recordSync(outcome)
})

/** Gives a failed entry a fresh set of tries, or with no `entryId` every failed entry, and syncs. */
export async function retrySync(services, entryId) {
  const ids = entryId ? [entryId] : journal.all().map(({ id }) => id)
  await journal
    .update(ids, (entry) => (entry && canRetry(entry) ? { ...entry, syncState: 'local' } : entry))
    .catch(reportSaveFailure)
  await syncJournal(services)
}

/** Syncs when sync is switched on, when the user changes an entry, and when a retry is due. */
export function watchSync(services) {
  const sync = () => syncJournal(services)
  const isEdit = ({ before, after }) =>
    after?.syncState === 'local' && after.updatedAt !== before?.updatedAt
  let retryTimer

  function followAccount({ syncEnabled, retryAt }, before) {
    if (syncEnabled && !before.syncEnabled) sync()
    if (retryAt === before.retryAt) return
    clearTimeout(retryTimer)
    if (retryAt) retryTimer = setTimeout(sync, retryAt - Date.now())
  }

  const stops = [
    useAccount.subscribe(followAccount),
    journal.subscribe((changes) => changes.some(isEdit) && sync()),
    () => clearTimeout(retryTimer),
  ]
  return () => stops.forEach((stop) => stop())
}
