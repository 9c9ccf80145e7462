import * as fc from 'fast-check'

import { scoreLabel, skyScore } from '../../../utils/sky/score'
import { anyConditions } from '../../fixtures/arbitraries'
import { FAIR_40, GREAT_80, HIDDEN_68 } from '../../fixtures/skies'

test.each([
  [100, { highCloud: 25, midCloud: 15, lowCloud: 0, visibilityM: 20000, humidity: 0 }],
  [80, GREAT_80],
  [68, HIDDEN_68],
  [65, { highCloud: 0, midCloud: 0, lowCloud: 0, visibilityM: 50000, humidity: 50 }],
  [40, FAIR_40],
  [0, { highCloud: 100, midCloud: 100, lowCloud: 100, visibilityM: 0, humidity: 100 }],
])('the formula gives %i for %j', (score, conditions) => {
  expect(skyScore(conditions)).toBe(score)
})

test('any score equals the formula worked in whole numbers', () => {
  const complete = anyConditions.filter(
    (each) => each.visibilityM !== null && each.humidity !== null
  )

  fc.assert(
    fc.property(complete, (conditions) => {
      const { highCloud, midCloud, lowCloud, visibilityM, humidity } = conditions
      const thousandths =
        750 * Math.max(60 - Math.abs(highCloud + midCloud - 40), 0) +
        250 * (100 - lowCloud) +
        Math.min(visibilityM, 20000) +
        100 * (100 - humidity)

      return skyScore(conditions) === Math.floor((thousandths + 500) / 1000)
    }),
    { numRuns: 5000 }
  )
})

test('missing visibility is left out, and the other weights are rescaled', () => {
  expect(skyScore({ ...GREAT_80, visibilityM: null })).toBe(88)
})

test('missing humidity is left out, and the other weights are rescaled', () => {
  expect(skyScore({ ...GREAT_80, humidity: undefined })).toBe(83)
})

test.each(['lowCloud', 'midCloud', 'highCloud'])('there is no score without %s', (cloud) => {
  expect(skyScore({ ...GREAT_80, [cloud]: null })).toBeNull()
})

test.each([
  [29, 'poor'],
  [30, 'fair'],
  [54, 'fair'],
  [55, 'good'],
  [74, 'good'],
  [75, 'great'],
])('%i is %s', (score, label) => {
  expect(scoreLabel(score)).toBe(label)
})
