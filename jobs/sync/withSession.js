import pLimit from 'p-limit'

import { recordSessionEnd, savedCursor, useAccount } from '../../stores/account'
import { journal } from '../../stores/journal'
import BackendError from '../../utils/account/BackendError'

async function run({ accountApi, photos, session }, work) {
  const stopper = new AbortController()
  const unsubscribe = useAccount.subscribe((account, before) => {
    const isSwitchedOff = before.syncEnabled && !account.syncEnabled
    if (isSwitchedOff || account.userId !== before.userId) stopper.abort()
  })

  try {
    const token = await session.read()
    if (!token) throw new BackendError('unauthorised')
    const backend = accountApi.withToken(token, stopper.signal)
    await work({ journal, photos, backend, cursor: savedCursor, now: Date.now })
  } catch (error) {
    if (error.reason === 'unauthorised' && !stopper.signal.aborted) {
      recordSessionEnd()
      await session.clear()
    }
    throw error
  } finally {
    unsubscribe()
  }
}

const inTurn = pLimit(1)

/**
 * Runs `work(phone)` as the signed-in user, after any such work that is under way. Signing out or
 * switching sync off calls its requests off, and a refused token ends the session.
 */
export default function withSession(services, work) {
  return inTurn(run, services, work)
}
