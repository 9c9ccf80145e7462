import * as fc from 'fast-check'

import { LARGEST_BOX_SIDE_M, longestSideM } from '../../../utils/map/buildingBox'
import { boxText, boxToFetch, percentWithHeights, servesView } from '../../../utils/map/buildings'
import { anyPlace } from '../../fixtures/arbitraries'
import { buildingOf, lonLatOf, viewAt } from '../../fixtures/buildings'

const anyReachDeg = fc.integer({ min: 1, max: 500 }).map((reach) => reach / 10000)
const anyView = fc
  .tuple(anyPlace, anyReachDeg)
  .map(([{ lat, lon }, reach]) => [lon - reach, lat - reach, lon + reach, lat + reach])

const withHeights = (...heights) => heights.map((heightM) => buildingOf({ heightM }))

test('the box reaches past every side of the view by the longest shadow', () => {
  const [west, south, east, north] = boxToFetch(viewAt(0, 0))
  const [leastWest, leastSouth] = lonLatOf([-650, -850])
  const [leastEast, leastNorth] = lonLatOf([650, 850])
  const margins = [leastWest - west, leastSouth - south, east - leastEast, north - leastNorth]

  expect(Math.min(...margins)).toBeGreaterThan(0)
})

test('no view asks for a larger box than the backend allows', () => {
  fc.assert(fc.property(anyView, (view) => longestSideM(boxToFetch(view)) <= LARGEST_BOX_SIDE_M))
})

test('a box always serves the view that it was fetched for', () => {
  fc.assert(fc.property(anyView, (view) => servesView(boxToFetch(view), view)))
})

test('pins a few metres apart ask for the same box', () => {
  expect(boxText(boxToFetch(viewAt(20, 20)))).toBe(boxText(boxToFetch(viewAt(0, 0))))
})

test('a box across the antimeridian is written with west the greater', () => {
  expect(boxText([179.99, -16.81, 180.01, -16.79])).toBe('179.99,-16.81,-179.99,-16.79')
})

test('one missing height in a thousand is not 100%', () => {
  expect(percentWithHeights(withHeights(null, ...Array(999).fill(9)))).toBe(99)
})

test('one known height in a thousand is not 0%', () => {
  expect(percentWithHeights(withHeights(9, ...Array(999).fill(null)))).toBe(1)
})

test('the pieces of one building count once', () => {
  const piece = buildingOf({ id: 7, heightM: 20 })

  expect(percentWithHeights([piece, { ...piece }, buildingOf({ id: 8, heightM: null })])).toBe(50)
})
