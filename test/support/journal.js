import { fireEvent, screen } from '@testing-library/react-native'

import { openApp, tap } from './app'
import { journal } from '../../stores/journal'
import { fakePhotos } from '../fakes/photos'
import { putEntries } from '../fixtures/entries'

/** `openApp` on the Journal tab of a phone that has these `entries` and their photos. */
export async function openJournal({ entries = [], ...options } = {}) {
  const photos = fakePhotos()
  for (const { photoId, localPhotoUri } of entries) {
    if (localPhotoUri) await photos.keep(photoId, 'a photo')
  }
  await putEntries(journal, entries)

  const services = await openApp({ photos, ...options })
  await tap('Journal')
  return services
}

export async function startEntry(source = 'Choose a photo') {
  await tap('Add a photo')
  await tap(source)
}

export async function rateAndSave() {
  await tap('4 out of 5 stars', 'radio')
  await tap('Save')
}

export const typeNote = (note) => fireEvent.changeText(screen.getByLabelText('Note'), note)
