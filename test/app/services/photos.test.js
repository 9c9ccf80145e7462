import { Directory, File, Paths } from 'expo-file-system'

import { photos } from '../../../services/photos'

// A picture here is a file that holds its own size as JSON. The files are Expo's in-memory ones.
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system')
  const { randomUUID } = require('node:crypto')

  const imageOf = ({ width, height }) => ({
    width,
    height,
    release() {},
    async saveAsync({ format }) {
      const file = new File(Paths.cache, randomUUID())
      file.write(JSON.stringify({ width, height, format }))
      return { uri: file.uri }
    },
  })
  const contextOf = (size) => ({
    resize: contextOf,
    renderAsync: async () => imageOf(size),
    release() {},
  })
  const manipulate = (source) =>
    contextOf(typeof source === 'string' ? JSON.parse(new File(source).textSync()) : source)

  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } }
})

function pickedPhoto(width = 3000, height = 2000) {
  const file = new File(Paths.cache, 'picked.heic')
  file.write(JSON.stringify({ width, height, format: 'heic' }))
  return file.uri
}

const pictureAt = (uri) => JSON.parse(new File(uri).textSync())

afterEach(() => new Directory(Paths.document).list().forEach((folder) => folder.delete()))

test.each([
  [8064, 6048, 3000, 2250],
  [3024, 4032, 2250, 3000],
  [1200, 800, 1200, 800],
])('a photo of %i × %i becomes a JPEG of %i × %i', async (fromWidth, fromHeight, width, height) => {
  const uri = await photos.resize(pickedPhoto(fromWidth, fromHeight))

  expect(pictureAt(uri)).toEqual({ width, height, format: 'jpeg' })
})

test('the picker’s copy, with its GPS tags, goes once it is resized', async () => {
  const uri = pickedPhoto()
  await photos.resize(uri)

  expect(new File(uri).exists).toBe(false)
})

test('a kept photo’s path is relative to the documents folder', async () => {
  const path = await photos.keep('a', pickedPhoto())

  expect([path, photos.uri(path)]).toEqual(['journal/a.jpg', `${Paths.document.uri}journal/a.jpg`])
})

test('a kept photo has a thumbnail', async () => {
  const path = await photos.keep('a', pickedPhoto())

  expect(pictureAt(photos.thumbnailUri(path))).toMatchObject({ width: 600, height: 400 })
})

test('a photo’s bytes make the same photo on another phone', async () => {
  const bytes = await photos.readBytes(await photos.keep('a', pickedPhoto()))
  const path = await photos.keepBytes('b', bytes)

  expect(pictureAt(photos.uri(path))).toMatchObject({ width: 3000, height: 2000 })
})

test('a photo that cannot be kept leaves no file behind', async () => {
  await photos.keep('a', pickedPhoto())
  await expect(photos.keepBytes('b', Uint8Array.of(0))).rejects.toThrow()

  expect(await photos.list()).toEqual(['journal/a.jpg'])
})

test('removing a photo removes its thumbnail too', async () => {
  const path = await photos.keep('a', pickedPhoto())
  await photos.remove(path)

  const files = [photos.uri(path), photos.thumbnailUri(path)].map((uri) => new File(uri))
  expect(files.map((file) => file.exists)).toEqual([false, false])
})
