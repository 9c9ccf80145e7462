import { randomUUID } from 'node:crypto'

import { exchange } from '../../jobs/sync/exchange'
import { changeEntries } from '../../utils/journal/changeEntries'
import { createJournal } from '../../utils/journal/createJournal'
import { deletedEntry, editedEntry } from '../../utils/journal/entry'
import { fakePhotos } from '../fakes/photos'
import { anEntry } from '../fixtures/entries'
import { markedJpeg, markOf } from '../fixtures/jpeg'
import { memoryStorage } from '../fixtures/storage'

/**
 * A phone with the real journal and sync but no screens, over storage in memory. A photo is given
 * and read as a word. `time` is its clock, which stands still unless it is set.
 */
export function syncPhone(backend) {
  let savedCursor = null

  async function photoFields(mark) {
    const photoId = randomUUID()
    return { photoId, localPhotoUri: await phone.photos.keepBytes(photoId, markedJpeg(mark)) }
  }

  const phone = {
    backend,
    storage: memoryStorage(),
    photos: fakePhotos(),
    time: anEntry().updatedAt,
    now: () => phone.time,
    cursor: { read: () => savedCursor, save: (cursor) => (savedCursor = cursor) },

    sync: () => exchange(phone),

    restart() {
      phone.journal = createJournal(phone.storage)
      return phone.journal.load()
    },

    async add({ photo = 'photo', id = randomUUID(), ...fields } = {}) {
      const entry = anEntry({ ...fields, ...(await photoFields(photo)), id, updatedAt: phone.time })
      await phone.journal.update([id], () => entry)
      return id
    },

    async edit(id, { photo, ...fields }) {
      const changes = { ...fields, ...(photo && (await photoFields(photo))) }
      await changeEntries(phone, [id], (entry) => entry && editedEntry(entry, changes, phone.time))
    },

    remove: (id) => changeEntries(phone, [id], (entry) => entry && deletedEntry(entry, phone.time)),

    photoOf(id) {
      const file = phone.photos.files.get(phone.journal.get(id)?.localPhotoUri)
      return file ? markOf(file.bytes) : null
    },
  }
  phone.restart()
  return phone
}
