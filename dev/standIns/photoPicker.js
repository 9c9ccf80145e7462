// The browser's file chooser stands in for both the library and the camera. It reads no EXIF, so a
// photo was taken just now, and has no position.

import { launchImageLibraryAsync } from 'expo-image-picker'

async function chooseFile() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] })
  if (canceled) return { status: 'cancelled' }

  const [{ uri, fileSize }] = assets
  return { status: 'ok', uri, bytes: fileSize, moment: { at: Date.now() } }
}

export const photoPicker = { fromLibrary: chooseFile, fromCamera: chooseFile }
