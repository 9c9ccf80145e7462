import createSavedStore from './createSavedStore'

const SIGNED_OUT = {
  userId: null,
  email: null,
  syncEnabled: false,
  // Where the next pull starts.
  cursor: null,
  // Of the last sync: when one last finished, what stopped it, and when it should be tried again.
  syncedAt: null,
  problem: null,
  retryAt: null,
}

/**
 * Who is signed in, and whether their journal syncs. The token lives in the secure store. An `email`
 * with no `userId` is someone who must sign in again. `ownerId` is the account that this phone's
 * entries last synced with, and outlasts signing out.
 */
export const useAccount = createSavedStore({
  name: 'account',
  version: 1,
  initial: { ...SIGNED_OUT, ownerId: null },
})

export const selectHasSessionEnded = ({ userId, email }) => !userId && email !== null

export function recordSignIn({ userId, email }) {
  useAccount.setState({ ...SIGNED_OUT, userId, email })
}

export function recordSignOut() {
  useAccount.setState(SIGNED_OUT)
}

export function recordSessionEnd() {
  useAccount.setState(({ email }) => ({ ...SIGNED_OUT, email }))
}

export function enableSync() {
  useAccount.setState(({ userId }) => ({ syncEnabled: true, ownerId: userId }))
}

export function disableSync() {
  useAccount.setState({ syncEnabled: false, problem: null, retryAt: null })
}

export function recordSync(outcome) {
  useAccount.setState(outcome)
}

export const savedCursor = {
  read: () => useAccount.getState().cursor,
  save: (cursor) => useAccount.setState({ cursor }),
}
