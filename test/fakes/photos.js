import { photoPath, thumbnailPath } from '../../utils/journal/photoFile.js'

/**
 * Photo files in memory: `files` maps each path to `{ bytes, writtenAt }`. Set `isFull` for a full
 * disk, and change `documents` to move the folder as iOS does.
 */
export function fakePhotos() {
  const photos = {
    files: new Map(),
    documents: 'file:///documents/',
    isFull: false,

    resize: async (uri) => uri,
    discard() {},
    keep: (photoId, uri) => photos.keepBytes(photoId, new TextEncoder().encode(uri)),
    async keepBytes(photoId, bytes) {
      if (photos.isFull) throw new Error('No space left on device')
      photos.files.set(photoPath(photoId), { bytes, writtenAt: Date.now() })
      return photoPath(photoId)
    },
    async readBytes(path) {
      if (!photos.files.has(path)) throw new Error(`No such file: ${path}`)
      return photos.files.get(path).bytes
    },
    uri: (path) => photos.documents + path,
    thumbnailUri: (path) => photos.uri(thumbnailPath(path)),
    async remove(path) {
      photos.files.delete(path)
    },
    list: async () => [...photos.files.keys()],
    writtenAt: (path) => photos.files.get(path).writtenAt,
  }
  return photos
}
