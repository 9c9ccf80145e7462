import * as ImagePicker from 'expo-image-picker'
import * as MediaLibrary from 'expo-media-library'
import { Platform } from 'react-native'

import { photoPicker } from '../../../services/photoPicker'

const mockLibrary = { photos: [] }

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}))

jest.mock('expo-media-library', () => ({
  AssetField: {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  Query: class {
    gte = (_, from) => Object.assign(this, { from })
    lt = (_, until) => Object.assign(this, { until })
    exeForMetadata = async () =>
      mockLibrary.photos.filter(({ creationTime: at }) => at >= this.from && at < this.until)
  },
  Asset: class {
    constructor(id) {
      this.photo = mockLibrary.photos.find((photo) => photo.id === id)
    }
    getExif = async () => this.photo.exif
    getCreationTime = async () => this.photo.creationTime
    getLocation = async () => this.photo.location
  },
}))

const TIME_TAG = { DateTimeOriginal: '2027:03:19 18:05:21' }
const IN_KATHMANDU = {
  id: Platform.select({ ios: 'ph://42', android: 'content://media/external/images/media/42' }),
  exif: TIME_TAG,
  creationTime: Date.parse('2027-03-19T18:05:21.400+05:45'),
  location: { latitude: 27.7, longitude: 85.3 },
}
const AN_HOUR_EARLIER = {
  id: 'another',
  exif: { DateTimeOriginal: '2027:03:19 17:05:21' },
  creationTime: Date.parse('2027-03-19T17:05:21+05:45'),
  location: { latitude: 27.6, longitude: 85.4 },
}

function pick(
  exif,
  { permission = 'undetermined', photos = [AN_HOUR_EARLIER, IN_KATHMANDU] } = {}
) {
  const assetId = Platform.select({ ios: '42', android: null })
  const asset = { uri: 'file:///picked.jpg', fileSize: 1000, assetId, exif }
  mockLibrary.photos = photos
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] })
  MediaLibrary.getPermissionsAsync.mockResolvedValue({ status: permission, granted: false })
  return photoPicker.fromLibrary()
}

beforeEach(() => jest.clearAllMocks())

test('a photo that tells its own time and place needs no permission', async () => {
  const picked = await pick({ ...TIME_TAG, GPSLatitude: 47, GPSLongitude: 11 })

  expect(picked).toMatchObject({ bytes: 1000, moment: { hour: 18 }, position: { lat: 47 } })
  expect(MediaLibrary.requestPermissionsAsync).not.toHaveBeenCalled()
})

test('a position that the picker blanked is read from the same photo in the library', async () => {
  const picked = await pick({ ...TIME_TAG, GPSLatitude: 0, GPSLongitude: 0 })

  expect(picked.position).toEqual({ lat: 27.7, lon: 85.3 })
})

test('someone who refused the library is not asked again', async () => {
  await pick(TIME_TAG, { permission: 'denied' })

  expect(MediaLibrary.requestPermissionsAsync).not.toHaveBeenCalled()
})

test.each([
  ['that the library does not show', TIME_TAG],
  ['with no tags at all', null],
])('a photo %s is still picked', async (_, exif) => {
  expect(await pick(exif, { photos: [] })).toMatchObject({ status: 'ok', position: undefined })
})

test('closing the picker is a cancellation', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await photoPicker.fromLibrary()).toEqual({ status: 'cancelled' })
})

test('a camera that is not allowed is reported as denied', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false })

  expect(await photoPicker.fromCamera()).toEqual({ status: 'denied' })
})
