// An entry is one photo in the journal. Every phone of an account holds the same
//
//   id, photoId   UUIDs. A replaced photo gets a new `photoId`, and so a new file.
//   takenAt       epoch milliseconds
//   date          the place's calendar day then. It is kept because zone sums are slow on Hermes.
//   place         its own copy of `{ name, lat, lon, timezone }`; `name` may be null
//   placeId       the Spot that the place was copied from, or null
//   rating, note
//   sky           `{ score, hidden }` for the nearer of that day's sunrise and sunset, or null
//   needsLookup   true until the backend has been asked for the sky and the place's name
//   updatedAt, deleted
//
// and each phone has its own
//
//   localPhotoUri the file, relative to the documents folder; null until it is downloaded
//   remotePath    where the backend holds this photo; null until it is uploaded
//   syncState     'local', 'uploading', 'synced' or 'failed'
//   hasLeftPhone  whether the backend may know of the entry

import { SECOND_MS } from '../time/units.js'

export const LOWEST_RATING = 1
export const HIGHEST_RATING = 5
export const RATINGS = Array.from({ length: HIGHEST_RATING }, (_, index) => LOWEST_RATING + index)
export const MOST_NOTE_CHARACTERS = 500
export const MOST_PHOTO_MEGABYTES = 25
export const MOST_PHOTO_BYTES = MOST_PHOTO_MEGABYTES * 1024 * 1024

// On a phone whose clock is behind, an edit is stamped this long after the version it changed.
const EDIT_STEP_MS = SECOND_MS
// A look-up takes a smaller step, so that it never wins over what someone typed on another phone.
const LOOKUP_STEP_MS = 1

export function newEntry(fields, now) {
  return {
    ...fields,
    updatedAt: now,
    deleted: false,
    remotePath: null,
    syncState: 'local',
    hasLeftPhone: false,
  }
}

export function editedEntry(entry, changes, now) {
  const edited = { ...entry, ...changes }
  return {
    ...edited,
    updatedAt: Math.max(now, entry.updatedAt + EDIT_STEP_MS),
    remotePath: edited.photoId === entry.photoId ? entry.remotePath : null,
    syncState: 'local',
  }
}

/** The entry with what the backend knew of its sky and its place. */
export function lookedUpEntry(entry, { sky, place }) {
  return {
    ...entry,
    sky,
    place,
    needsLookup: false,
    updatedAt: entry.updatedAt + LOOKUP_STEP_MS,
    syncState: 'local',
  }
}

/** A tombstone for sync to send, or null if no one else needs to hear of it. */
export function deletedEntry(entry, now) {
  return entry.hasLeftPhone ? editedEntry(entry, { deleted: true }, now) : null
}
