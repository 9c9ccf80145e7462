import askForEach from './askForEach'
import { refreshForecasts } from './forecasts'
import { fetchMissingHorizons } from './horizons'
import { setLocating } from '../stores/locating'
import {
  recordFix,
  recordTown,
  selectActivePlace,
  selectAllPlaces,
  usePlaces,
} from '../stores/places'
import { positionKey } from '../utils/places/geometry'

async function fetchMissingTowns({ api }, places) {
  const unnamed = places.filter((place) => place.needsTown)
  const { answered } = await askForEach(unnamed, api.nearestTown)
  answered.forEach(({ place, answer }) => recordTown(place, answer))
}

/** Renews the places' forecasts, and fetches whatever else is not yet known about them. */
export async function refreshPlaces(services, places) {
  await Promise.all([
    refreshForecasts(services, places),
    fetchMissingHorizons(services, places),
    fetchMissingTowns(services, places),
  ])
}

/** The place on screen and Here go first, so that they never wait for a long list of Spots. */
export async function refreshAllPlaces(services) {
  const state = usePlaces.getState()
  const first = new Set([selectActivePlace(state), state.here])
  const places = selectAllPlaces(state)

  await refreshPlaces(
    services,
    places.filter((place) => first.has(place))
  )
  await refreshPlaces(
    services,
    places.filter((place) => !first.has(place))
  )
}

/** Moves Here to the phone's position, and returns 'ok', 'denied' or 'unavailable'. */
export async function locateHere({ location }) {
  setLocating(true)
  const { status, position } = await location.locate().finally(() => setLocating(false))
  if (status === 'ok') recordFix(position)
  return status
}

/** Fetches for each new position, whether it came from a fix, a search, a pin or a moved Spot. */
export function watchPlaces(services) {
  return usePlaces.subscribe((state, before) => {
    const known = new Set(selectAllPlaces(before).map(positionKey))
    const added = selectAllPlaces(state).filter((place) => !known.has(positionKey(place)))
    refreshPlaces(services, added)
  })
}
