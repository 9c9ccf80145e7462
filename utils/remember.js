import QuickLRU from 'quick-lru'

/** Wraps a pure function so that it keeps its latest results, under the key that `keyOf` gives. */
export function remember(compute, keyOf) {
  // A week and its neighbouring days at each of 200 Spots.
  const results = new QuickLRU({ maxSize: 2000 })

  return (...args) => {
    const key = keyOf(...args)
    let result = results.get(key)
    if (result === undefined) {
      result = compute(...args)
      results.set(key, result)
    }
    return result
  }
}
