import { compareSkies, judgeSky } from '../../../utils/sky/verdict'
import { FAIR_40, GREAT_80, HIDDEN_68 } from '../../fixtures/skies'

test('a good sky is worth going out for', () => {
  expect(judgeSky(GREAT_80)).toMatchObject({ isWorthIt: true, reason: 'canvas' })
})

test('a fair sky is blamed on what costs it most', () => {
  expect(judgeSky(FAIR_40)).toMatchObject({ isWorthIt: false, reason: 'thick' })
})

test('a solid low overcast keeps its score but is not worth it', () => {
  expect(judgeSky(HIDDEN_68)).toMatchObject({ score: 68, hidden: 'lowCloud', isWorthIt: false })
})

test('visibility under a kilometre is fog', () => {
  expect(judgeSky({ ...GREAT_80, visibilityM: 999 }).hidden).toBe('fog')
})

test('saturated air counts as fog when visibility is missing', () => {
  expect(judgeSky({ ...GREAT_80, visibilityM: null, humidity: 97 }).hidden).toBe('fog')
})

test('saturated air is no fog when one can see far', () => {
  expect(judgeSky({ ...GREAT_80, humidity: 99 }).hidden).toBeNull()
})

test('a hidden sky ranks under any yes, and an unknown sky last', () => {
  const hidden = judgeSky(HIDDEN_68)
  const barelyGood = { score: 55, isWorthIt: true }

  expect([null, hidden, barelyGood].sort(compareSkies)).toEqual([barelyGood, hidden, null])
})
