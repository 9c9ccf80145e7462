import transferEach from './transferEach'
import { changeEntries } from '../../utils/journal/changeEntries'
import { hasPhotoToSend, sharedFields } from '../../utils/sync/merge'
import {
  dueAt,
  failedUpload,
  finishedUpload,
  interruptedUpload,
  isPending,
  startedUpload,
} from '../../utils/sync/uploadStates'

// These would stop any entry, so they end the sync and count against none.
const INTERRUPTIONS = ['offline', 'unauthorised', 'tooMany']

async function send({ backend, photos }, entry) {
  if (entry.deleted) return backend.deleteEntry(entry.id)

  await backend.saveEntry(entry.id, sharedFields(entry))
  if (hasPhotoToSend(entry)) {
    const bytes = await photos.readBytes(entry.localPhotoUri)
    await backend.uploadPhoto(entry.id, entry.photoStamp, bytes)
  }
}

async function pushEntry(phone, id) {
  const change = (next) => changeEntries(phone, [id], next)

  const [started] = await change((entry) => entry && startedUpload(entry, phone.now()))
  if (!started) return
  const sent = started.after

  try {
    await send(phone, sent)
  } catch (error) {
    if (INTERRUPTIONS.includes(error.reason)) {
      await change(interruptedUpload)
      throw error
    }
    const isTooLarge = error.reason === 'tooLarge'
    await change((entry) => failedUpload(entry, { isTooLarge }, phone.now()))
    return
  }
  await change((entry) => (sent.deleted ? null : finishedUpload(entry, sent)))
}

/** Sends every entry and tombstone whose turn has come, and tells whether there were any. */
export async function pushChanges(phone) {
  const now = phone.now()
  const due = phone.journal.all().filter((entry) => isPending(entry) && dueAt(entry, now) === now)
  await transferEach(due, (id) => pushEntry(phone, id))
  return due.length > 0
}
