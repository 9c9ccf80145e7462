// A draft is what the editor holds: `{ photoUri, moment, place, rating, note }`.
//
// `photoUri` is a newly picked photo, and null while an entry keeps the one it has. `moment` is
// `{ at }` where the instant is known, and otherwise `{ date, hour, minute }` on the clock of
// whichever place is chosen. `asksMoment` and `asksPlace` hold while the photo has not told them.

import { MOST_NOTE_CHARACTERS } from './entry.js'
import { nearestEvent, skyToKeep } from './entrySky.js'
import { distanceM, positionKey } from '../places/geometry.js'
import { placeAt } from '../places/place.js'
import { dateAt, instantAt, wallClock } from '../time/zones.js'

// About as far as someone wanders from a viewpoint while shooting.
const SAME_SPOT_M = 300

export function emptyDraft(now) {
  return { photoUri: null, moment: { at: now }, place: null, rating: null, note: '' }
}

export function draftOf({ takenAt, place, placeId, rating, note }) {
  return {
    photoUri: null,
    moment: wallClock(takenAt, place.timezone),
    place: { ...place, id: placeId ?? positionKey(place), isSpot: placeId !== null },
    rating,
    note,
  }
}

/** The fields that the user has changed. The rest may have been edited on another phone meanwhile. */
export function editsBetween(first, draft) {
  const isEdited = ([field, value]) => JSON.stringify(value) !== JSON.stringify(first[field])
  return Object.fromEntries(Object.entries(draft).filter(isEdited))
}

export function momentClock(moment, timezone) {
  return 'at' in moment ? wallClock(moment.at, timezone) : moment
}

/** The Spot that a photo was taken at, or else a new place at its position. */
function placeOfPhoto(position, spots) {
  const [nearest] = spots
    .filter((spot) => distanceM(spot, position) <= SAME_SPOT_M)
    .sort((a, b) => distanceM(a, position) - distanceM(b, position))
  return nearest ?? placeAt(position)
}

/** The draft with a picked photo, and whatever that photo tells of when and where it was taken. */
export function withPhoto(draft, { uri, moment, position }, spots) {
  return {
    ...draft,
    photoUri: uri,
    moment: moment ?? draft.moment,
    place: position ? placeOfPhoto(position, spots) : draft.place,
    asksMoment: !moment,
    asksPlace: !position,
  }
}

/** In code points, as the backend counts, so that an emoji is not two characters. */
export const noteLength = (note) => [...note.trim()].length

/** Which fields keep a draft from being saved. */
export function faultyFields({ moment, place, rating, note }, now) {
  const faults = {
    date: place && momentClock(moment, place.timezone).date > dateAt(now, place.timezone),
    place: !place,
    rating: !rating,
    note: noteLength(note) > MOST_NOTE_CHARACTERS,
  }
  return Object.keys(faults).filter((field) => faults[field])
}

const isSameClock = (a, b) => a.date === b.date && a.hour === b.hour && a.minute === b.minute

function takenAtOf({ moment, place }, entry) {
  if ('at' in moment) return moment.at
  // An untouched time keeps its seconds, and its turn in the hour that comes twice each autumn.
  const isUntouched = entry && isSameClock(moment, wallClock(entry.takenAt, place.timezone))
  return isUntouched ? entry.takenAt : instantAt(moment, place.timezone)
}

/**
 * The fields that a draft gives an `entry`, which is null for a new one. Its score stands as long
 * as it shows the same sunrise or sunset. Otherwise the phone's own `forecast` may have one.
 */
export function fieldsOf(draft, { entry, forecast }) {
  const { id, isSpot, name, lat, lon, timezone } = draft.place
  const takenAt = takenAtOf(draft, entry)
  const shot = { takenAt, date: dateAt(takenAt, timezone), place: { name, lat, lon, timezone } }

  const eventAt = nearestEvent(shot).at
  const keepsSky = entry?.sky && nearestEvent(entry).at === eventAt
  const sky = keepsSky ? entry.sky : skyToKeep(shot, forecast)

  return {
    ...shot,
    placeId: isSpot ? id : null,
    rating: draft.rating,
    note: draft.note.trim(),
    sky,
    needsLookup: name === null || (sky === null && eventAt !== null),
  }
}
