// The browser's file chooser stands in for both the library and the camera. It reads no EXIF, so a
// photo's time is its file's, and it has no position.

import { launchImageLibraryAsync } from 'expo-image-picker'

async function chooseFile() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] })
  if (canceled) return { status: 'cancelled' }

  const [{ uri, file }] = assets
  return { status: 'ok', uri, bytes: file.size, moment: { at: file.lastModified } }
}

export const photoPicker = { fromLibrary: chooseFile, fromCamera: chooseFile }
