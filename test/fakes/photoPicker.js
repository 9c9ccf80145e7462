import { exifMoment, exifPosition } from '../../utils/journal/exif'

const LONDON_SUNSET = {
  DateTimeOriginal: '2027:03:19 18:05:00',
  GPSLatitude: 51.5074,
  GPSLongitude: -0.1278,
}

/** A user who always picks the same photo. Its options can be changed as it runs. */
export function fakePhotoPicker(options) {
  const picker = {
    status: 'ok',
    uri: 'file:///cache/sunset.jpg',
    bytes: 4000000,
    exif: LONDON_SUNSET,
    ...options,
    fromCamera: async () => ({ status: picker.status, uri: picker.uri, bytes: picker.bytes }),
    fromLibrary: async () => ({
      ...(await picker.fromCamera()),
      moment: exifMoment(picker.exif),
      position: exifPosition(picker.exif),
    }),
  }
  return picker
}
