import * as ImagePicker from 'expo-image-picker'

import { readFromLibrary } from './photoLibrary'
import { exifMoment, exifPosition } from '../utils/journal/exif'

// At full quality the picker copies the file as it is, so its size is the photo's own.
const OPTIONS = { mediaTypes: ['images'], quality: 1 }

async function whenAndWhere({ assetId, exif }) {
  const moment = exifMoment(exif)
  const position = exifPosition(exif)
  if (moment && position) return { moment, position }

  const library = await readFromLibrary({ assetId, exif })
  return { moment: moment ?? library?.moment, position: position ?? library?.position }
}

/** Both give a `status` of 'ok', 'cancelled' or 'denied'. With 'ok' come the `uri` and `bytes`. */
export const photoPicker = {
  /** Also gives the photo's `moment` and `position`, where they are known. */
  async fromLibrary() {
    const { canceled, assets } = await ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      exif: true,
    })
    if (canceled) return { status: 'cancelled' }

    const [{ uri, fileSize, assetId, exif }] = assets
    const facts = await whenAndWhere({ assetId, exif: exif ?? {} })
    return { status: 'ok', uri, bytes: fileSize, ...facts }
  },

  async fromCamera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync()
    if (!granted) return { status: 'denied' }

    const { canceled, assets } = await ImagePicker.launchCameraAsync(OPTIONS)
    if (canceled) return { status: 'cancelled' }
    return { status: 'ok', uri: assets[0].uri, bytes: assets[0].fileSize }
  },
}
