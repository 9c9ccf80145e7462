import { downloadPhotos } from './download'
import { pullChanges } from './pull'
import { pushChanges } from './push'

/**
 * One round of sync for a `phone`: `{ journal, photos, backend, cursor, now }`. It rejects if it was
 * cut short, and is safe to run again from wherever it stopped.
 */
export async function exchange(phone) {
  await phone.journal.load()
  // Pulling first spares uploading what another phone has deleted.
  await pullChanges(phone)
  const hasSent = await pushChanges(phone)
  if (hasSent) await pullChanges(phone)
  await downloadPhotos(phone)
}

/** Brings everything that the backend holds to the phone, and sends nothing. */
export async function fetchEverything(phone) {
  await phone.journal.load()
  // From the start, in case an entry that was pulled long ago can no longer be read here.
  phone.cursor.save(null)
  await pullChanges(phone)
  await downloadPhotos(phone)
}
