import { useSyncExternalStore } from 'react'

import { journal } from '../stores/journal'

/** One entry, or null if there is none with that id or it has been deleted. */
export default function useEntry(entryId) {
  const entry = useSyncExternalStore(journal.subscribe, () => journal.get(entryId))
  return entry?.deleted ? null : entry
}
