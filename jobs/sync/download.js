import transferEach from './transferEach'
import { hasPhotoToFetch } from '../../utils/sync/merge'

async function downloadPhoto({ backend, journal, photos }, id) {
  const wanted = journal.get(id)
  if (!wanted || !hasPhotoToFetch(wanted)) return

  // Another phone may have just replaced or deleted it, which the next pull will tell.
  const bytes = await backend.downloadPhoto(id, wanted.photoId)
  if (!bytes) return

  const path = await photos.keepBytes(wanted.photoId, bytes)
  const changes = await journal.update([id], (entry) =>
    entry?.photoId === wanted.photoId ? { ...entry, localPhotoUri: path } : entry
  )
  if (changes.length === 0) await photos.remove(path)
}

/** Fetches the photos that the backend has and this phone does not. */
export function downloadPhotos(phone) {
  const missing = phone.journal.all().filter(hasPhotoToFetch)
  return transferEach(missing, (id) => downloadPhoto(phone, id))
}
