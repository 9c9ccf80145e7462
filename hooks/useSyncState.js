import { useAccount } from '../stores/account'

/** An entry's sync state while sync is on, and otherwise null. */
export default function useSyncState(entry) {
  return useAccount(({ userId, syncEnabled }) => (userId && syncEnabled ? entry.syncState : null))
}
