// One latitude or longitude as people write it: "52,52", "−33.87", "52°31'12"N", "N 52 31.2".

const LIMITS_DEG = { lat: 90, lon: 180 }
const AXIS_OF_SIDE = { n: 'lat', s: 'lat', e: 'lon', w: 'lon' }

// Keyboards and web pages have several ways to write each mark and word.
const SPELLINGS = [
  [/[\u200b-\u200f\u202a-\u202e\u2066-\u2069()[\]{}]/g, ''],
  [/\b(gps|coord[a-zé]*)\s*:?/g, ''],
  [/[−–—‐‑‒]/g, '-'],
  [/[º˚]|deg(rees|rés)?\b|grados\b/g, '°'],
  [/[′’‘´`]/g, "'"],
  [/[″”“]|''/g, '"'],
  [/"?\blat(itude?)?\b["\s:=.]*/g, 'lat '],
  [/"?\b(longitude?|long?|lng)\b["\s:=.]*/g, 'lon '],
  [/(north|nord|norte)\b/g, 'n'],
  [/(south|sud|sur)\b/g, 's'],
  [/(west|ouest|oeste)\b/g, 'w'],
  [/(east|este?)\b/g, 'e'],
  [/，/g, ', '],
  [/\s+/g, ' '],
]

// In German and Dutch the same letter means east, so it is read in these languages only.
const LANGUAGES_WITH_O_FOR_WEST = ['fr', 'es']

const NUMBER = '(\\d+(?:[.,]\\d+)?)'
const SIDE = '([nsew])?'
const ANGLE = new RegExp(`^(lat|lon)? ?${SIDE} ?([+-])?(\\d.*?) ?${SIDE}$`)
const SIZES = [
  new RegExp(`^${NUMBER} ?°?$`),
  new RegExp(`^(\\d+) ?[°: ] ?${NUMBER} ?'?$`),
  new RegExp(`^(\\d+) ?[°: ] ?(\\d+) ?[': ] ?${NUMBER} ?"?$`),
]

/** The text in lower case, with one spelling for each mark and word. */
export function tidy(text, language) {
  const respelt = SPELLINGS.reduce(
    (result, [spellings, usual]) => result.replace(spellings, usual),
    text.toLowerCase()
  ).trim()
  return LANGUAGES_WITH_O_FOR_WEST.includes(language)
    ? respelt.replace(/o(?![a-z])/g, 'w')
    : respelt
}

function readSize(text) {
  const match = SIZES.map((pattern) => pattern.exec(text)).find(Boolean)
  if (!match) return null

  const numbers = match.slice(1).map((number) => Number(number.replace(',', '.')))
  const [degrees, minutes = 0, seconds = 0] = numbers
  // Some maps round 59.99 seconds up to 60 without carrying.
  return minutes <= 60 && seconds <= 60 ? degrees + minutes / 60 + seconds / 3600 : null
}

/** Reads tidied text as `{ degrees, axis }`, or null. `axis` is null unless the text tells it. */
export function readAngle(text) {
  const match = ANGLE.exec(text.trim())
  if (!match) return null

  const [, label, sideBefore, sign, sizeText, sideAfter] = match
  const size = readSize(sizeText)
  if (size === null || (sideBefore && sideAfter)) return null

  const side = sideBefore ?? sideAfter
  if (label && side && label !== AXIS_OF_SIDE[side]) return null

  const isNegative = sign === '-' || side === 's' || side === 'w'
  return { degrees: isNegative ? -size : size, axis: label ?? AXIS_OF_SIDE[side] ?? null }
}

/** 'latRange' or 'lonRange' if the degrees are off the globe, and otherwise null. */
export function rangeProblem(degrees, axis) {
  return Math.abs(degrees) > LIMITS_DEG[axis] ? `${axis}Range` : null
}

/** Reads a field that asks for one `axis`, 'lat' or 'lon'. Gives `{ degrees }` or `{ problem }`. */
export function parseAngle(text, axis, language) {
  const angle = readAngle(tidy(text, language).replace(/[,;]$/, ''))
  if (!angle || (angle.axis ?? axis) !== axis) return { problem: `${axis}Unreadable` }

  const problem = rangeProblem(angle.degrees, axis)
  return problem ? { problem } : { degrees: angle.degrees }
}
