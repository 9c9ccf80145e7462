import { useState } from 'react'

import usePlaceSearch from './usePlaceSearch'
import { usePlaces } from '../stores/places'
import { positionKey } from '../utils/places/geometry'
import { placeAt } from '../utils/places/place'
import { matchesName } from '../utils/places/query'

// More would push the backend's results out of sight. The Spots tab lists them all.
const MOST_SPOTS_LISTED = 8

/** The `spots`, `recents` and `results` for a query from `readQuery`, with no place listed twice. */
export default function useFoundPlaces({ name, position, problem }) {
  const search = usePlaceSearch(name)
  const saved = usePlaces()
  // A place starred during this search keeps its row, or it would jump from under the finger.
  const [earlierIds] = useState(() => new Set(saved.spots.map(({ id }) => id)))

  const isSought = (place) => (name ? matchesName(place, name) : !position && !problem)
  const notAmong = (listed) => (place) => !listed.map(positionKey).includes(positionKey(place))

  const spots = saved.spots
    .filter((spot) => earlierIds.has(spot.id) && isSought(spot))
    .slice(0, MOST_SPOTS_LISTED)
  const recents = saved.recents.filter(isSought).filter(notAmong(spots))
  const results = position
    ? [placeAt(position)]
    : search.results.filter(notAmong([...spots, ...recents]))

  return { ...search, spots, recents, results }
}
