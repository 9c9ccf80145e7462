// Lets someone go back offline to a place that they looked at, or undo deleting a Spot.
const SPARE_ENTRIES = 12

/** Trims a cache to the entries whose keys are in use, and the newest few of the others. */
export default function keepUseful(entriesByKey, keysInUse) {
  const inUse = new Set(keysInUse)
  const entries = Object.entries(entriesByKey)
  const spare = entries
    .filter(([key]) => !inUse.has(key))
    .sort(([, a], [, b]) => b.fetchedAt - a.fetchedAt)
    .slice(0, SPARE_ENTRIES)

  return Object.fromEntries([...entries.filter(([key]) => inUse.has(key)), ...spare])
}
