import { PHOTO_EDGE_PX } from '@rimlight/utils/journal/photoFile.js'
import sharp from 'sharp'

import { HttpError } from '../errors.js'

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff])
// A small copy still reads all the data, in a fraction of the time and memory.
const PROOF_EDGE_PX = 64

async function isWholeJpeg(bytes) {
  // Looking first keeps strangers' bytes away from the decoders of every other format.
  if (!Buffer.isBuffer(bytes) || !JPEG_START.equals(bytes.subarray(0, JPEG_START.length))) {
    return false
  }
  try {
    const options = { limitInputPixels: PHOTO_EDGE_PX ** 2, failOn: 'error' }
    await sharp(bytes, options)
      .resize(PROOF_EDGE_PX, PROOF_EDGE_PX, { fit: 'fill' })
      .raw()
      .toBuffer()
    return true
  } catch {
    return false
  }
}

export async function checkPhoto(bytes) {
  if (await isWholeJpeg(bytes)) return
  throw new HttpError(
    415,
    `body must be a whole JPEG of at most ${PHOTO_EDGE_PX} × ${PHOTO_EDGE_PX} pixels`
  )
}
