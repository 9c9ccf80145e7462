import { LARGEST_BOX_SIDE_M, longestSideM } from '@rimlight/utils/map/buildingBox.js'

import { HIGHEST_LATITUDE_DEG } from '../archives/mercator.js'
import { HttpError } from '../errors.js'

/** Reads 'west,south,east,north' into a box, or refuses it with the reason. */
export function readBox(text) {
  const box = text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part)))
  const [west, south, east, north] = box

  if (box.length !== 4 || !box.every(Number.isFinite)) {
    throw new HttpError(400, 'bbox must be four numbers: west,south,east,north')
  }
  if (Math.abs(west) > 180 || Math.abs(east) > 180) {
    throw new HttpError(400, 'bbox longitudes must be from -180 to 180')
  }
  if (Math.abs(south) > HIGHEST_LATITUDE_DEG || Math.abs(north) > HIGHEST_LATITUDE_DEG) {
    throw new HttpError(
      400,
      `bbox latitudes must be within ${HIGHEST_LATITUDE_DEG}° of the equator`
    )
  }
  if (south > north) throw new HttpError(400, 'bbox must give south before north')
  if (longestSideM(box) > LARGEST_BOX_SIDE_M) {
    throw new HttpError(
      400,
      `bbox must be at most ${LARGEST_BOX_SIDE_M} m a side, from west to east`
    )
  }
  return box
}
