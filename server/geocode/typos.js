const ALPHABET = 'abcdefghijklmnopqrstuvwxyz '

// Nearly any shorter word is one slip from some place, and a longer one has too many slips to try.
const SHORTEST_LETTERS = 4
const LONGEST_LETTERS = 30

/** Every spelling that is one letter dropped, swapped, added or changed away from `key`. */
export function oneSlipFrom(key) {
  if (key.length < SHORTEST_LETTERS || key.length > LONGEST_LETTERS) return []

  // Its own letters stand in for the alphabet of another script.
  const letters = new Set(ALPHABET + key)
  const spellings = new Set()
  for (let index = 0; index <= key.length; index++) {
    const before = key.slice(0, index)
    const after = key.slice(index)
    spellings.add(before + after.slice(1))
    spellings.add(before + after.charAt(1) + after.charAt(0) + after.slice(2))
    for (const letter of letters) {
      spellings.add(before + letter + after)
      spellings.add(before + letter + after.slice(1))
    }
  }
  return [...spellings]
}
