import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import { sizeWithin } from '../utils/journal/photoFile'

// Below this, a smooth sky starts to show bands.
const JPEG_QUALITY = 0.88

async function render(context) {
  try {
    return await context.renderAsync()
  } finally {
    context.release()
  }
}

/**
 * Writes a JPEG of at most `edgePx` to the cache, and gives its address. It is drawn afresh from
 * the pixels, so it is the right way up and has none of the original's metadata, GPS included.
 */
export async function resizeImage(uri, edgePx) {
  const original = await render(ImageManipulator.manipulate(uri))
  const size = sizeWithin(original, edgePx)
  const resized = await render(ImageManipulator.manipulate(original).resize(size))
  // A decoded photo takes up to 200 MB, which is too much to leave for the garbage collector.
  original.release()

  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
  resized.release()
  return saved.uri
}
