// An invented Alpine valley through Innsbruck, the same on every run: a flat floor that winds from
// east to west, between mountains made of layers of creased noise.

import { generatedTerrain } from './generatedTerrain.mjs'
import { clamp, mix, shareOf } from '../../utils/numbers.js'
import { distanceM } from '../../utils/places/geometry.js'

const INNSBRUCK = { lat: 47.2627, lon: 11.3945 }
const KM_PER_DEGREE = { lat: 111.2, lon: 75.5 }
// A horizon needs 20 km of ground all round, so places out to about 60 km have one.
const REACH_M = 88000

const FLOOR_M = 574
const TALLEST_RISE_M = 2200
// From the middle of the valley: where its floor ends, and where the mountains are full grown.
const FOOT_KM = 0.4
const CREST_KM = 5.5
// The river runs straight through the town and then swings aside, so mountains close both ends.
const BEND_KM = { across: 7, along: 9 }

// The widths of massifs, peaks, spurs and crags.
const RELIEF_KM = [5, 2.3, 1.1, 0.5]
// Each layer is this much as tall as the one before.
const ROUGHNESS = 0.52
// This one gives a high wall to the north, and a ridge that takes the equinox sun 36 minutes early.
const SEED = 16

const eased = (share) => share * share * (3 - 2 * share)

/** From 0 to 1, and unrelated to its neighbours. */
function scatter(column, row) {
  const mixed = Math.imul(column, 374761393) + Math.imul(row, 668265263) + SEED
  return (Math.imul(mixed ^ (mixed >>> 13), 1274126177) >>> 0) / 2 ** 32
}

function noise(x, y) {
  const [column, row] = [Math.floor(x), Math.floor(y)]
  const across = eased(x - column)
  return mix(
    mix(scatter(column, row), scatter(column + 1, row), across),
    mix(scatter(column, row + 1), scatter(column + 1, row + 1), across),
    eased(y - row)
  )
}

/** From 0 to nearly 1. Folding the noise at its middle turns round hills into sharp crests. */
function relief(eastKm, northKm) {
  let weight = 1 - ROUGHNESS
  let sum = 0
  for (const widthKm of RELIEF_KM) {
    const crest = 1 - Math.abs(2 * noise(eastKm / widthKm, northKm / widthKm) - 1)
    sum += weight * crest ** 2
    weight *= ROUGHNESS
  }
  return sum
}

export function valleyHeightAt({ lat, lon }) {
  const eastKm = (lon - INNSBRUCK.lon) * KM_PER_DEGREE.lon
  const northKm = (lat - INNSBRUCK.lat) * KM_PER_DEGREE.lat
  const riverKm = BEND_KM.across * Math.sin(eastKm / BEND_KM.along) ** 5
  const upSlope = clamp(shareOf(Math.abs(northKm - riverKm), FOOT_KM, CREST_KM), 0, 1)
  return FLOOR_M + TALLEST_RISE_M * upSlope * relief(eastKm, northKm)
}

export function sampleTerrain() {
  const covers = (position) => distanceM(INNSBRUCK, position) < REACH_M
  return generatedTerrain({ id: 'sample', heightAt: valleyHeightAt, covers })
}
