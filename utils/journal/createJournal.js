// Each entry has a storage key of its own. A save then touches no other entry, and no value comes
// near the 2 MB that Android can read.

import pLimit from 'p-limit'

const KEY_PREFIX = 'rimlight.entry.'
const VERSION = 1
// AsyncStorage compares each key of a read with every other, and the screen can draw between reads.
const KEYS_A_READ = 250

export const entryKey = (id) => KEY_PREFIX + id
export const entryRecord = (entry) => ({ version: VERSION, entry })

// A damaged record, or one from a newer Rimlight, stays in storage as it is.
function readEntry(text) {
  try {
    const { version, entry } = JSON.parse(text)
    return version === VERSION ? entry : null
  } catch {
    return null
  }
}

const newestFirst = (a, b) => b.takenAt - a.takenAt || (a.id < b.id ? -1 : 1)

/** One phone's journal, kept in a `storage` that has AsyncStorage's methods. */
export function createJournal(storage) {
  const entries = new Map()
  const listeners = new Set()
  let state = { status: 'loading', unreadableCount: 0 }
  let shown = null
  let loading = null
  const inTurn = pLimit(1)

  function announce(changes) {
    shown = null
    listeners.forEach((listener) => listener(changes))
  }

  async function readAll() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX))
    const read = []
    for (let first = 0; first < keys.length; first += KEYS_A_READ) {
      const pairs = await storage.multiGet(keys.slice(first, first + KEYS_A_READ))
      read.push(...pairs.map(([, text]) => readEntry(text)).filter(Boolean))
    }

    entries.clear()
    read.forEach((entry) => entries.set(entry.id, entry))
    state = { status: 'ready', unreadableCount: keys.length - read.length }
    announce([])
  }

  function reload() {
    loading = readAll().catch((error) => {
      loading = null
      state = { ...state, status: 'failed' }
      announce([])
      throw error
    })
    return loading
  }

  const load = () => loading ?? reload()
  const get = (id) => entries.get(id) ?? null
  const all = () => [...entries.values()]

  async function write(ids, change) {
    await load()
    const changes = ids
      .map((id) => ({ id, before: get(id), after: change(get(id), id) }))
      .filter(({ before, after }) => after !== before)
    const kept = changes.filter(({ after }) => after).map(({ after }) => after)
    const goneIds = changes.filter(({ after }) => !after).map(({ id }) => id)

    if (kept.length > 0) {
      await storage.multiSet(
        kept.map((entry) => [entryKey(entry.id), JSON.stringify(entryRecord(entry))])
      )
    }
    if (goneIds.length > 0) await storage.multiRemove(goneIds.map(entryKey))

    kept.forEach((entry) => entries.set(entry.id, entry))
    goneIds.forEach((id) => entries.delete(id))
    if (changes.length > 0) announce(changes)
    return changes
  }

  return {
    /** Reads the storage once. After a failure, the next call tries again. */
    load,
    reload,
    get,
    /** Every entry, tombstones too, in no order. */
    all,

    /** `status` is 'loading', 'ready' or 'failed'. */
    state: () => state,

    /** The entries that the user sees, newest first. It is the same array until one changes. */
    shown() {
      shown ??= all()
        .filter((entry) => !entry.deleted)
        .sort(newestFirst)
      return shown
    },

    /**
     * Replaces each entry with `change(entry, id)`, where null stands for no entry. Updates take
     * turns, so `change` sees the latest version. Nothing shows until it is in storage. Gives
     * `{ id, before, after }` for each entry that changed.
     */
    update: (ids, change) => inTurn(write, ids, change),

    /** `listener` gets each update's changes, and an empty list when loading ends. */
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
