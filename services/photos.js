import { Directory, File, Paths } from 'expo-file-system'

import { resizeImage } from './resizeImage'
import {
  PHOTO_EDGE_PX,
  PHOTO_FOLDER,
  photoPath,
  THUMBNAIL_EDGE_PX,
  thumbnailPath,
} from '../utils/journal/photoFile'

const fileAt = (path) => new File(Paths.document, path)

function fileToWrite(path) {
  const file = fileAt(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

async function addPhoto(photoId, writeTo) {
  const path = photoPath(photoId)
  try {
    await writeTo(fileToWrite(path))
    const thumbnail = new File(await resizeImage(photos.uri(path), THUMBNAIL_EDGE_PX))
    await thumbnail.move(fileToWrite(thumbnailPath(path)), { overwrite: true })
    return path
  } catch (error) {
    await photos.remove(path)
    throw error
  }
}

/** The journal's photo files. A `path` is relative to the documents folder. */
export const photos = {
  /** Makes a temporary copy of a picked photo that is fit to keep, and gives its address. */
  async resize(uri) {
    const resizedUri = await resizeImage(uri, PHOTO_EDGE_PX)
    // The picker's own copy in the cache still has the GPS tags.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete()
    return resizedUri
  },

  /** Deletes what `resize` made. */
  discard(uri) {
    const file = new File(uri)
    if (file.exists) file.delete()
  },

  /** Keeps what `resize` made, with a thumbnail, and gives its path. */
  keep: (photoId, uri) =>
    addPhoto(photoId, (file) => new File(uri).copy(file, { overwrite: true })),

  /** The same for a downloaded photo, from a Uint8Array. */
  keepBytes: (photoId, bytes) => addPhoto(photoId, (file) => file.write(bytes)),

  readBytes: (path) => fileAt(path).bytes(),

  uri: (path) => Paths.join(Paths.document, path),

  thumbnailUri: (path) => photos.uri(thumbnailPath(path)),

  async remove(path) {
    for (const file of [fileAt(thumbnailPath(path)), fileAt(path)]) {
      if (file.exists) file.delete()
    }
  },

  /** The path of every photo that is kept. */
  async list() {
    const folder = new Directory(Paths.document, PHOTO_FOLDER)
    return folder.exists ? folder.list().map(({ name }) => `${PHOTO_FOLDER}/${name}`) : []
  },

  writtenAt: (path) => fileAt(path).lastModified,
}
