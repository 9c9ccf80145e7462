import { MOST_PHOTO_BYTES } from '../utils/journal/entry'

// The system's camera screen writes no position, so the phone looks for one while the user shoots.
async function takePhoto({ photoPicker, location }) {
  const fix = location.locate()
  const taken = await photoPicker.fromCamera()
  if (taken.status !== 'ok') return taken
  return { ...taken, moment: { at: Date.now() }, position: (await fix).position }
}

/**
 * Gets a photo from the 'library' or the 'camera', resized. Its `status` is 'cancelled', 'denied',
 * 'tooLarge', 'unreadable', or 'ok' with the `uri` and, where known, the `moment` and `position`.
 */
export default async function importPhoto(services, source) {
  try {
    const picking = source === 'camera' ? takePhoto(services) : services.photoPicker.fromLibrary()
    const picked = await picking
    if (picked.status !== 'ok') return picked
    if (picked.bytes > MOST_PHOTO_BYTES) return { status: 'tooLarge' }
    return { ...picked, uri: await services.photos.resize(picked.uri) }
  } catch {
    return { status: 'unreadable' }
  }
}
