import { useSyncExternalStore } from 'react'

import { journal } from '../stores/journal'

/** The `entries`, newest first, with the journal's `status` and `unreadableCount`. */
export default function useJournal() {
  const entries = useSyncExternalStore(journal.subscribe, journal.shown)
  const state = useSyncExternalStore(journal.subscribe, journal.state)
  return { entries, ...state }
}
