import createSavedStore from './createSavedStore'
import keepUseful from './keepUseful'
import { selectAllPlaces, usePlaces } from './places'
import { positionKey } from '../utils/places/geometry'

// Each entry is `{ horizon, fetchedAt }`. A null horizon means that the backend has no terrain there.
export const useHorizons = createSavedStore({
  name: 'horizons',
  version: 1,
  initial: { byKey: {} },
})

export function horizonFor(byKey, place) {
  return byKey[positionKey(place)]?.horizon ?? null
}

/** Takes `{ place, horizon }` for each place that the backend answered for. */
export function recordHorizons(results, fetchedAt) {
  const byKey = { ...useHorizons.getState().byKey }
  for (const { place, horizon } of results) byKey[positionKey(place)] = { horizon, fetchedAt }

  const keysInUse = selectAllPlaces(usePlaces.getState()).map(positionKey)
  useHorizons.setState({ byKey: keepUseful(byKey, keysInUse) })
}
