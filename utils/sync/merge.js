// What a pull does to this phone's entries. Sync keeps two fields of its own on an entry for it:
//
//   photoStamp  `{ id, updatedAt }`: which photo, and since which version of the entry
//   isListed    whether a pull has listed the entry since it was last sent

import { placeFromResult } from '../places/place.js'
import { dateAt } from '../time/zones.js'

/** The fields that travel as JSON. The photo goes by itself. */
export function sharedFields({
  takenAt,
  place,
  placeId,
  rating,
  note,
  sky,
  needsLookup,
  updatedAt,
}) {
  return { takenAt, place, placeId, rating, note, sky, needsLookup, updatedAt }
}

export const remotePathOf = (id) => `/journal/${id}/photo`

export function photoStampOf({ photoStamp, photoId, updatedAt }) {
  return photoStamp?.id === photoId ? photoStamp : { id: photoId, updatedAt }
}

// The other phone may know a zone that this one does not.
function pulledFields(remote) {
  const { timezone } = placeFromResult(remote.place)
  const date = dateAt(remote.takenAt, timezone)
  return { ...sharedFields(remote), date, place: { ...remote.place, timezone } }
}

function pulledPhoto(local, { id, photo }) {
  return {
    photoId: photo.id,
    photoStamp: photo,
    remotePath: remotePathOf(id),
    localPhotoUri: local?.photoId === photo.id ? local.localPhotoUri : null,
  }
}

function laterPhoto(local, remote) {
  const photoStamp = photoStampOf(local)
  const ownPhoto = { photoStamp, remotePath: null }
  if (!remote.photo) return ownPhoto

  const isLater = photoStamp.id !== remote.photo.id && photoStamp.updatedAt > remote.photo.updatedAt
  return isLater && local.localPhotoUri ? ownPhoto : pulledPhoto(local, remote)
}

export const hasPhotoToSend = (entry) => Boolean(entry.localPhotoUri) && !entry.remotePath

export function hasPhotoToFetch(entry) {
  return Boolean(entry.remotePath) && !entry.localPhotoUri && !entry.deleted
}

/**
 * What this phone should hold once it has heard the backend's version, where null is no entry. A
 * tombstone wins. Otherwise the later fields win, and so does the later photo.
 */
export function mergedEntry(local, remote) {
  if (remote.deleted) return null
  if (local?.deleted) return local

  const listed = { id: remote.id, deleted: false, hasLeftPhone: true, isListed: true }
  if (!local) {
    // It will be listed again when its photo has arrived.
    if (!remote.photo) return null
    return { ...listed, ...pulledFields(remote), ...pulledPhoto(null, remote), syncState: 'synced' }
  }

  const isNewerHere = local.updatedAt > remote.updatedAt
  const fields = isNewerHere ? {} : pulledFields(remote)
  const merged = { ...local, ...listed, ...fields, ...laterPhoto(local, remote) }
  if (!isNewerHere && !hasPhotoToSend(merged)) return { ...merged, syncState: 'synced' }
  return local.syncState === 'synced' ? { ...merged, syncState: 'local' } : merged
}

/** After a complete pull: the backend has lost the entry, or it came from another account. */
export const isMissingRemotely = (entry) => entry.syncState === 'synced' && !entry.isListed

export const toSendAgain = (entry) => ({ ...entry, syncState: 'local', remotePath: null })
