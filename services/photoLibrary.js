// The library can know what a picked file does not say: Android's picker blanks the GPS tags, and
// iOS keeps the date of a screenshot or a saved picture outside the file.

import {
  Asset,
  AssetField,
  getPermissionsAsync,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library'
import { Platform } from 'react-native'

import { cameraClock, photoPosition } from '../utils/journal/exif'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time/units'

// Every zone is a whole number of quarter hours from UTC, and none is further off than 14 hours.
const ZONE_STEP_MS = 15 * MINUTE_MS
const WIDEST_OFFSET_MS = 14 * HOUR_MS

async function mayReadLibrary() {
  const { status, granted } = await getPermissionsAsync(false, ['photo'])
  if (status !== 'undetermined') return granted
  return (await requestPermissionsAsync(false, ['photo'])).granted
}

// Android's picker does not say which photo was picked, so it is found by the second it was taken.
async function findByClock(clock) {
  const earliest = Date.parse(`${clock}Z`) - WIDEST_OFFSET_MS
  const thatDay = await new Query()
    .gte(AssetField.CREATION_TIME, earliest)
    .lt(AssetField.CREATION_TIME, earliest + 2 * WIDEST_OFFSET_MS)
    .exeForMetadata()

  const fitsAZone = ({ creationTime }) => (creationTime - earliest) % ZONE_STEP_MS < SECOND_MS
  for (const { id } of thatDay.filter(fitsAZone)) {
    const asset = new Asset(id)
    if (cameraClock(await asset.getExif()) === clock) return asset
  }
  return null
}

async function findOriginal({ assetId, exif }) {
  const clue = Platform.OS === 'ios' ? assetId : cameraClock(exif)
  if (!clue || !(await mayReadLibrary())) return null
  return Platform.OS === 'ios' ? new Asset(`ph://${clue}`) : findByClock(clue)
}

/** The library's `{ moment, position }` for a picked photo, or null if it cannot be seen there. */
export async function readFromLibrary(picked) {
  try {
    const asset = await findOriginal(picked)
    if (!asset) return null

    const [at, location] = await Promise.all([asset.getCreationTime(), asset.getLocation()])
    return {
      moment: at ? { at } : null,
      position: location && photoPosition(location.latitude, location.longitude),
    }
  } catch {
    // The user may have shared only some photos with Rimlight.
    return null
  }
}
