import { clamp } from '../numbers.js'

// High and middle cloud is what catches the colour, and this much of it does so best.
export const BEST_CANVAS_PERCENT = 40
const CANVAS_SPREAD_PERCENT = 60
// Air that is clearer than this adds nothing.
const CLEAR_AIR_M = 20000
// Binary fractions can leave an exact half a hair short, which would round it down.
const ROUNDING_SLACK = 1e-9

export const LABEL_FLOORS = { great: 75, good: 55, fair: 30, poor: 0 }

/** The score's terms as `{ name, weight, value }`, less those whose reading is missing. */
export function scoreTerms({ lowCloud, midCloud, highCloud, visibilityM, humidity }) {
  const canvas = 1 - Math.abs(highCloud + midCloud - BEST_CANVAS_PERCENT) / CANVAS_SPREAD_PERCENT
  const terms = [
    { name: 'canvas', weight: 0.45, value: clamp(canvas, 0, 1) },
    { name: 'lowCloud', weight: 0.25, value: 1 - lowCloud / 100 },
  ]
  if (Number.isFinite(visibilityM)) {
    terms.push({ name: 'visibility', weight: 0.2, value: Math.min(visibilityM / CLEAR_AIR_M, 1) })
  }
  if (Number.isFinite(humidity)) {
    terms.push({ name: 'humidity', weight: 0.1, value: 1 - humidity / 100 })
  }
  return terms
}

/** From 0 to 100, or null when a cloud reading is missing. */
export function skyScore(conditions) {
  const { lowCloud, midCloud, highCloud } = conditions
  if (![lowCloud, midCloud, highCloud].every(Number.isFinite)) return null

  const terms = scoreTerms(conditions)
  const earned = terms.reduce((sum, { weight, value }) => sum + weight * value, 0)
  const possible = terms.reduce((sum, { weight }) => sum + weight, 0)
  return Math.round(100 * clamp(earned / possible, 0, 1) + ROUNDING_SLACK)
}

export function scoreLabel(score) {
  return Object.keys(LABEL_FLOORS).find((label) => score >= LABEL_FLOORS[label])
}

export function isGoodScore(score) {
  return score >= LABEL_FLOORS.good
}
