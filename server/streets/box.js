import { LARGEST_BOX_SIDE_M, longestSideM } from '@rimlight/utils/map/buildingBox.js'

import { HIGHEST_LATITUDE_DEG } from '../archives/mercator.js'

/** Reads 'west,south,east,north' into `{ box }`, or says what is wrong with it in `{ problem }`. */
export function readBox(text) {
  const box = text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part)))
  const [west, south, east, north] = box

  if (box.length !== 4 || !box.every(Number.isFinite)) {
    return { problem: 'bbox must be four numbers: west,south,east,north' }
  }
  if (Math.abs(west) > 180 || Math.abs(east) > 180) {
    return { problem: 'bbox longitudes must be from -180 to 180' }
  }
  if (Math.abs(south) > HIGHEST_LATITUDE_DEG || Math.abs(north) > HIGHEST_LATITUDE_DEG) {
    return { problem: `bbox latitudes must be within ${HIGHEST_LATITUDE_DEG}° of the equator` }
  }
  if (south > north) return { problem: 'bbox must give south before north' }
  if (longestSideM(box) > LARGEST_BOX_SIDE_M) {
    return { problem: `bbox must be at most ${LARGEST_BOX_SIDE_M} m a side, from west to east` }
  }
  return { box }
}
