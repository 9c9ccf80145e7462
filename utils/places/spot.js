// A Spot is a saved place: `{ ...place, isSpot, note, createdAt }`, with an id that outlives a move.

import { positionKey } from './geometry.js'

// Each Spot costs a forecast at every launch and a file for the widgets.
export const MOST_SPOTS = 200

/** The Spot that stands at a position, or null. */
export function spotAt(spots, position) {
  const key = positionKey(position)
  return spots.find((spot) => positionKey(spot) === key) ?? null
}

/** The place that a Spot stands for, less what makes it a saved one. */
export function placeOfSpot({ name, lat, lon, timezone, needsTown }) {
  return { id: positionKey({ lat, lon }), name, lat, lon, timezone, needsTown }
}
