// A view is a box as the map reports it, whose longitudes run on past ±180°.

import { RADIANS_PER_DEGREE, roundTo } from '../numbers.js'
import { LARGEST_BOX_SIDE_M } from './buildingBox.js'
import { onTheMap } from './coverage.js'
import { EARTH_RADIUS_M } from '../places/geometry.js'

// A shadow grows without end as the sun sinks. This is a 50 m tower's as golden hour begins.
export const LONGEST_SHADOW_M = 500

// Fetched on every side beyond what is needed, so that a small pan asks for nothing.
const SPARE_M = 300
// A box is centred on a grid of about 200 m, so it does not tell the backend where the pin is.
const GRID_DEG = 0.002
// Just inside the limit, since a box is a little wider on the side that faces the equator.
const LONGEST_REACH_M = 0.49 * LARGEST_BOX_SIDE_M

const middleOf = ([west, south, east, north]) => [(west + east) / 2, (south + north) / 2]

function boxAround([lon, lat], [west, south, east, north], spareM) {
  function reachDeg(spanDeg, metresPerDegree) {
    const wantedM = (spanDeg / 2) * metresPerDegree + LONGEST_SHADOW_M
    return (Math.min(wantedM, LONGEST_REACH_M - SPARE_M) + spareM) / metresPerDegree
  }
  const degreeM = EARTH_RADIUS_M * RADIANS_PER_DEGREE
  const sideways = reachDeg(east - west, degreeM * Math.cos(lat * RADIANS_PER_DEGREE))
  const upwards = reachDeg(north - south, degreeM)
  return [lon - sideways, onTheMap(lat - upwards), lon + sideways, onTheMap(lat + upwards)]
}

/** The box of the buildings that can shade a view, wherever the sun stands. */
export function boxToFetch(view) {
  const onGrid = (degrees) => Math.round(degrees / GRID_DEG) * GRID_DEG
  return boxAround(middleOf(view).map(onGrid), view, SPARE_M)
}

/** Whether a box that was fetched for an earlier view will also do for this one. */
export function servesView(box, view) {
  const [west, south, east, north] = boxAround(middleOf(view), view, 0)
  return box[0] <= west && box[1] <= south && box[2] >= east && box[3] >= north
}

/** As the backend takes it, with its longitudes inside ±180°. */
export function boxText(box) {
  return box.map((degrees) => roundTo(degrees - 360 * Math.round(degrees / 360), 5)).join(',')
}

export const hasHeight = (building) => building.properties.heightM !== null

/** From 0 to 100, and either of those only when it is exactly so. Pieces with one id count once. */
export function percentWithHeights(buildings) {
  const count = (pieces) => new Set(pieces.map((piece) => piece.id ?? piece)).size
  const known = count(buildings.filter(hasHeight))
  if (known === 0) return 0
  return Math.max(Math.floor((100 * known) / count(buildings)), 1)
}
