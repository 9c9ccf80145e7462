import { placeName } from './place.js'
import { parsePosition } from './typedPosition.js'
import { plainWords } from '../text/plainWords.js'

export const LONGEST_QUERY_CHARACTERS = 200

/** What the search field holds: a `name`, a `position`, a `problem` or, while it is blank, nothing. */
export function readQuery(typed, language) {
  const text = typed.trim().replace(/\s+/g, ' ')
  if (text === '') return {}

  const coordinates = parsePosition(text, language)
  if (coordinates) return coordinates
  return text.length > LONGEST_QUERY_CHARACTERS ? { problem: 'tooLong' } : { name: text }
}

/** Whether each word of a search starts some word of the place's name, region or note. */
export function matchesName(place, name) {
  const known = plainWords([placeName(place), place.region, place.note].join(' '))
  const sought = plainWords(name)
  return sought.length > 0 && sought.every((start) => known.some((word) => word.startsWith(start)))
}
