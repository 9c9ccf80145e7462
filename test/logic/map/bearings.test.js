import * as fc from 'fast-check'

import { bearingTo, degreesApart, sightLine } from '../../../utils/map/bearings'
import { distanceM } from '../../../utils/places/geometry'
import { anyPlace } from '../../fixtures/arbitraries'
import { LONDON, NEW_YORK } from '../../fixtures/places'

const anyBearing = fc.integer({ min: 0, max: 359 })

test('New York lies north of west from London, although it is further south', () => {
  expect(bearingTo(LONDON, NEW_YORK)).toBeCloseTo(288.3, 1)
})

test('a landmark just across the antimeridian is to the east', () => {
  expect(bearingTo({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 })).toBeCloseTo(90)
})

test('bearings on either side of north are close', () => {
  expect(degreesApart(359, 2)).toBe(3)
})

test('every point of a line of sight is on its bearing', () => {
  fc.assert(
    fc.property(anyPlace, anyBearing, (place, bearing) =>
      sightLine(place, bearing, 500000)
        .slice(1)
        .every(([lon, lat]) => degreesApart(bearingTo(place, { lat, lon }), bearing) < 0.001)
    )
  )
})

test('a line of sight ends at its length', () => {
  const [lon, lat] = sightLine(LONDON, 40, 12345).at(-1)

  expect(distanceM(LONDON, { lat, lon })).toBeCloseTo(12345)
})

test('a line of sight runs on across the antimeridian', () => {
  const [lon] = sightLine({ lat: -17, lon: 179.9 }, 90, 100000).at(-1)

  expect(lon).toBeGreaterThan(180)
})
