// The Spot sheet's form holds four texts: `{ name, note, lat, lon }`.

import { positionKey } from './geometry.js'
import { placeAt } from './place.js'
import { spotAt } from './spot.js'
import { parseAngle } from './typedAngle.js'
import { parsePosition } from './typedPosition.js'
import { roundTo } from '../numbers.js'

export const MOST_CHARACTERS = { name: 80, note: 500 }

export const EMPTY_FORM = { name: '', note: '', lat: '', lon: '' }

function coordinateFields({ lat, lon }) {
  return { lat: String(roundTo(lat, 5)), lon: String(roundTo(lon, 5)) }
}

export function formOf(spot) {
  return { name: spot.name ?? '', note: spot.note, ...coordinateFields(spot) }
}

/** If the field of one `axis` holds a whole position, shares it between the two. */
export function spreadPosition(form, axis, language) {
  const isOneAngle = !parseAngle(form[axis], axis, language).problem
  const position = parsePosition(form[axis], language)?.position
  return position && !isOneAngle ? { ...form, ...coordinateFields(position) } : form
}

function lengthProblem(field, text) {
  return [...text].length > MOST_CHARACTERS[field] ? 'tooLong' : null
}

/** Gives `{ values }`, or `{ problems }` by field. No two Spots may share a position. */
export function readSpotForm(typed, { otherSpots, language }) {
  const form = typed.lon.trim() === '' ? spreadPosition(typed, 'lat', language) : typed
  const name = form.name.trim().replace(/\s+/g, ' ')
  const note = form.note.trim()
  const lat = parseAngle(form.lat, 'lat', language)
  const lon = parseAngle(form.lon, 'lon', language)

  const problems = {
    name: name === '' ? 'noName' : lengthProblem('name', name),
    note: lengthProblem('note', note),
    lat: lat.problem,
    lon: lon.problem,
  }
  if (Object.values(problems).some(Boolean)) return { problems }

  const position = { lat: lat.degrees, lon: lon.degrees }
  if (spotAt(otherSpots, position)) return { problems: { lat: 'taken' } }
  return { values: { name, note, position } }
}

export function placeFromForm({ name, note, position }) {
  return { ...placeAt(position), name, note }
}

/** A Spot that has moved keeps its identity, and nothing that belonged to the old position. */
export function editedSpot(spot, values) {
  const hasMoved = positionKey(values.position) !== positionKey(spot)
  if (!hasMoved) return { ...spot, name: values.name, note: values.note }

  return { ...placeFromForm(values), id: spot.id, isSpot: true, createdAt: spot.createdAt }
}
