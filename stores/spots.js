import { randomUUID } from 'expo-crypto'

import { showPlace, usePlaces } from './places'
import { setRulesEnabled, useRules } from './rules'
import { positionKey } from '../utils/places/geometry'

function changeSpots(change) {
  usePlaces.setState(({ spots }) => ({ spots: change(spots) }))
}

/** Saves a place. If it was being visited, the new Spot is shown in its stead. */
export function addSpot(place) {
  const spot = { note: '', ...place, id: randomUUID(), isSpot: true, createdAt: Date.now() }
  changeSpots((spots) => [...spots, spot])

  const { visited } = usePlaces.getState()
  if (visited && positionKey(visited) === positionKey(spot)) showPlace(spot)
}

export function replaceSpot(changed) {
  changeSpots((spots) => spots.map((spot) => (spot.id === changed.id ? changed : spot)))
}

/** Deletes a Spot and turns its alert rules off. `restoreSpot` undoes both with what this returns. */
export function deleteSpot(id) {
  const { spots } = usePlaces.getState()
  const index = spots.findIndex((spot) => spot.id === id)
  const ruleIds = useRules
    .getState()
    .rules.filter((rule) => rule.enabled && rule.placeId === id)
    .map((rule) => rule.id)

  setRulesEnabled(ruleIds, false)
  changeSpots((all) => all.filter((spot) => spot.id !== id))
  return { spot: spots[index], index, ruleIds }
}

export function restoreSpot({ spot, index, ruleIds }) {
  changeSpots((spots) => [...spots.slice(0, index), spot, ...spots.slice(index)])
  setRulesEnabled(ruleIds, true)
}
