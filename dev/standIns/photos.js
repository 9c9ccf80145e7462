// A browser has no documents folder, so the preview keeps each photo in localStorage. That holds
// about 5 MB, so the photos are smaller than on a phone and serve as their own thumbnails.

import { resizeImage } from '../../services/resizeImage'
import { photoPath } from '../../utils/journal/photoFile'

const KEY_PREFIX = 'dev.photo.'
const PREVIEW_EDGE_PX = 1200

const fileAt = (path) => JSON.parse(localStorage.getItem(KEY_PREFIX + path))

function dataUriOf(blob) {
  return new Promise((resolve) => {
    const reader = new FileReader()
    reader.onload = () => resolve(reader.result)
    reader.readAsDataURL(blob)
  })
}

async function keepBlob(photoId, blob) {
  const file = { uri: await dataUriOf(blob), writtenAt: Date.now() }
  localStorage.setItem(KEY_PREFIX + photoPath(photoId), JSON.stringify(file))
  return photoPath(photoId)
}

export const photos = {
  resize: (uri) => resizeImage(uri, PREVIEW_EDGE_PX),
  discard: (uri) => URL.revokeObjectURL(uri),
  keep: async (photoId, uri) => keepBlob(photoId, await (await fetch(uri)).blob()),
  keepBytes: (photoId, bytes) => keepBlob(photoId, new Blob([bytes], { type: 'image/jpeg' })),
  readBytes: async (path) => (await fetch(photos.uri(path))).bytes(),
  uri: (path) => fileAt(path)?.uri,
  thumbnailUri: (path) => photos.uri(path),
  remove: async (path) => localStorage.removeItem(KEY_PREFIX + path),
  list: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
  writtenAt: (path) => fileAt(path).writtenAt,
}
