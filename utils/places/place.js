// A place is `{ id, name, lat, lon, timezone, needsTown }`. One that starts as a bare position has
// no name and a looked-up zone, and `needsTown` holds until the backend has named its nearest town.

import lookUpZone from '@photostructure/tz-lookup'

import { distanceM, positionKey } from './geometry.js'
import { isKnownZone } from '../time/zones.js'

export const HERE_ID = 'here'

// Further off than this, a town's name would mislead.
const NAMING_TOWN_M = 50000
// The on-device look-up blurs borders, so a town this close knows the zone better.
const ZONE_TOWN_M = 5000

export function placeAt({ lat, lon }) {
  const timezone = lookUpZone(lat, lon)
  return { id: positionKey({ lat, lon }), name: null, lat, lon, timezone, needsTown: true }
}

export function placeFromResult({ name, region, country, lat, lon, timezone }) {
  return {
    id: positionKey({ lat, lon }),
    name,
    region,
    country,
    lat,
    lon,
    timezone: isKnownZone(timezone) ? timezone : lookUpZone(lat, lon),
    needsTown: false,
  }
}

/** The place with what its nearest town, if there is one, can tell about it. */
export function withTown(place, town) {
  const awayM = town ? distanceM(place, town) : Infinity
  return {
    ...place,
    name: place.name ?? (awayM <= NAMING_TOWN_M ? town.name : null),
    timezone: awayM <= ZONE_TOWN_M && isKnownZone(town.timezone) ? town.timezone : place.timezone,
    needsTown: false,
  }
}

export function coordinatesText({ lat, lon }) {
  const part = (degrees, side) => `${Math.abs(degrees).toFixed(3)}°${side}`
  return `${part(lat, lat < 0 ? 'S' : 'N')} ${part(lon, lon < 0 ? 'W' : 'E')}`
}

export function placeName(place) {
  return place.name ?? coordinatesText(place)
}
