import createSavedStore from './createSavedStore'
import { useDevice } from './device'
import { distanceM, positionKey } from '../utils/places/geometry'
import { HERE_ID, placeAt, withTown } from '../utils/places/place'

// GPS wanders by about this much, and a new place would mean a new horizon.
const SAME_FIX_M = 100

export const usePlaces = createSavedStore({
  name: 'places',
  version: 1,
  initial: {
    // The phone's last known position or, without location, the last searched place.
    here: null,
    isHereFromFix: false,
    // The phone's own zone when Here was last set or confirmed.
    hereZone: null,
    spots: [],
    // A place that is being looked at without being saved.
    visited: null,
    recents: [],
    activeId: HERE_ID,
  },
})

/** Here and the Spots: the places that alerts, widgets and voice can follow. */
export const selectSavedPlaces = ({ here, spots }) => (here ? [here, ...spots] : spots)

export const selectAllPlaces = ({ here, visited, spots }) =>
  [here, visited, ...spots].filter(Boolean)

export function findPlace(state, id) {
  return selectAllPlaces(state).find((place) => place.id === id) ?? null
}

export function selectActivePlace(state) {
  return findPlace(state, state.activeId) ?? selectAllPlaces(state)[0] ?? null
}

/** Makes a place the active one. This moves neither Here nor anything that follows it. */
export function showPlace(place) {
  const isSaved = selectSavedPlaces(usePlaces.getState()).some(({ id }) => id === place.id)
  usePlaces.setState({ activeId: place.id, visited: isSaved ? null : place })
}

export function recordFix(position) {
  const deviceZone = useDevice.getState().timezone
  const { here, isHereFromFix, hereZone } = usePlaces.getState()
  const isSamePlace = here && distanceM(here, position) <= SAME_FIX_M
  if (isSamePlace && isHereFromFix && hereZone === deviceZone) return

  usePlaces.setState({
    here: isSamePlace ? here : { ...placeAt(position), id: HERE_ID },
    isHereFromFix: true,
    hereZone: deviceZone,
  })
}

/** For a phone without location: a searched place stands in for Here, and is shown. */
export function moveHereTo(place) {
  const here = { ...place, id: HERE_ID }
  usePlaces.setState({
    here,
    isHereFromFix: false,
    hereZone: useDevice.getState().timezone,
    activeId: HERE_ID,
    visited: null,
  })
}

/** Gives every place at a position its nearest town. */
export function recordTown(position, town) {
  const isWaiting = (place) => place?.needsTown && positionKey(place) === positionKey(position)
  const named = (place) => (isWaiting(place) ? withTown(place, town) : place)

  usePlaces.setState(({ here, visited, spots }) => ({
    here: named(here),
    visited: named(visited),
    spots: spots.some(isWaiting) ? spots.map(named) : spots,
  }))
}
