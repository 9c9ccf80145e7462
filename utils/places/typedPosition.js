// A comma or a space may part the latitude from the longitude, or stand inside either. So the text
// is cut at each possible place, and is understood if exactly one cut leaves two readable angles.

import { isLink, positionInLink } from './mapLink.js'
import { rangeProblem, readAngle, tidy } from './typedAngle.js'

// The surest kind of cut comes first.
const GAPS = [/[;/]/g, /, | ,/g, / /g]
const BARE_COMMA = /,/g
// Three times a position written out in full.
const LONGEST_POSITION = 200

const firstFilled = (lists) => lists.find((list) => list.length > 0) ?? []

function looksLikeCoordinates(text) {
  const unlabelled = text.replace(/lat |lon /g, '')
  const hasOnlyTheirSigns = /^[\d nsewo°'":.,;/+-]+$/.test(unlabelled)
  const hasWord = /[a-z]{2}/.test(unlabelled)
  // A whole number alone may be the start of a name, as in "100 Mile House".
  return hasOnlyTheirSigns && !hasWord && /\d/.test(text) && /\D/.test(text)
}

// "52.5N13.4E" has no gap to cut at.
function spaceSides(text) {
  return text.replace(/([\d°'"])([nsew])(\d)/, '$1 $2 $3')
}

function positionOf(first, second) {
  if (!first || !second) return null
  if (first.axis === 'lon' && second.axis === 'lat') {
    return { lat: second.degrees, lon: first.degrees }
  }
  if (first.axis === 'lon' || second.axis === 'lat') return null
  return { lat: first.degrees, lon: second.degrees }
}

function readingsCutAt(text, gap) {
  return [...text.matchAll(gap)]
    .map((cut) => [text.slice(0, cut.index), text.slice(cut.index + cut[0].length)])
    .map(([before, after]) => positionOf(readAngle(before), readAngle(after)))
    .filter(Boolean)
}

function readingsOf(text) {
  // "N 52 31.2" is a latitude alone, and "52,52" is one number to half the world.
  const loneAngle = readAngle(text)
  if (loneAngle?.axis) return []

  const gaps = loneAngle ? GAPS : [...GAPS, BARE_COMMA]
  return firstFilled(gaps.map((gap) => readingsCutAt(text, gap)))
}

function checked(position) {
  const problem = rangeProblem(position.lat, 'lat') ?? rangeProblem(position.lon, 'lon')
  return problem ? { problem } : { position }
}

function readPair(text) {
  // Wikipedia gives the same position several times over, with slashes between.
  const [firstPart] = text.split(' / ')
  const readings = firstFilled([text, firstPart].map(readingsOf))

  if (readings.length === 0) return { problem: readAngle(text) ? 'incomplete' : 'unreadable' }
  return readings.length === 1 ? checked(readings[0]) : { problem: 'ambiguous' }
}

/**
 * Reads typed coordinates or a map link as `{ position }`, or gives the `{ problem }` with them.
 * Null means that the text is something else, such as a name.
 */
export function parsePosition(text, language) {
  if (isLink(text)) {
    const position = positionInLink(text)
    return position ? checked(position) : { problem: 'link' }
  }

  const tidied = tidy(text, language).replace(/[.,;]$/, '')
  const isReadable = tidied.length <= LONGEST_POSITION && looksLikeCoordinates(tidied)
  return isReadable ? readPair(spaceSides(tidied)) : null
}
