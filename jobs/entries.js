import { randomUUID } from 'expo-crypto'

import { journal } from '../stores/journal'
import { siteOf } from '../stores/sites'
import { changeEntries } from '../utils/journal/changeEntries'
import { draftOf, fieldsOf } from '../utils/journal/draft'
import { deletedEntry, editedEntry, newEntry } from '../utils/journal/entry'

// The photo is written before the entry that names it, and taken back if that entry is not saved.
async function saveWithPhoto(photos, { id, photoUri }, change) {
  const photoId = randomUUID()
  const photo = photoUri && { photoId, localPhotoUri: await photos.keep(photoId, photoUri) }
  try {
    return await changeEntries({ journal, photos }, [id], (entry) => change(entry, photo))
  } finally {
    if (photo && journal.get(id)?.photoId !== photoId) await photos.remove(photo.localPhotoUri)
  }
}

const fieldsFor = (draft, entry) =>
  fieldsOf(draft, { entry, forecast: siteOf(draft.place).forecast })

/** Rejects if the entry cannot be written, and leaves the journal as it was. */
export async function addEntry({ photos }, draft) {
  const id = randomUUID()
  await saveWithPhoto(photos, { id, photoUri: draft.photoUri }, (_, photo) =>
    newEntry({ id, ...photo, ...fieldsFor(draft, null) }, Date.now())
  )
}

/** As `addEntry`. An entry that another phone has deleted meanwhile stays deleted. */
export async function editEntry({ photos }, id, edits) {
  await saveWithPhoto(photos, { id, photoUri: edits.photoUri }, (entry, photo) => {
    if (!entry || entry.deleted) return entry
    const draft = { ...draftOf(entry), ...edits }
    return editedEntry(entry, { ...photo, ...fieldsFor(draft, entry) }, Date.now())
  })
}

export async function deleteEntry({ photos }, id) {
  await changeEntries(
    { journal, photos },
    [id],
    (entry) => entry && deletedEntry(entry, Date.now())
  )
}
