import * as fc from 'fast-check'

import { solarDay } from '../../../utils/sun/solarDay'
import { visibleEvent } from '../../../utils/sun/visibleEvent'
import { sunClearance, visibleTimes } from '../../../utils/sun/visibleTimes'
import { HOUR_MS, MINUTE_MS } from '../../../utils/time/units'
import { anyDate, anyPlace } from '../../fixtures/arbitraries'
import { DEEP_GORGE, FLAT, horizonOf, SUMMIT, WESTERN_RIDGE } from '../../fixtures/horizons'
import { INNSBRUCK, LONGYEARBYEN, TROMSO } from '../../fixtures/places'

const DATE = '2027-09-23'
const { sunset } = solarDay(INNSBRUCK, DATE)
const eveningWith = (horizon) => visibleEvent({ place: INNSBRUCK, horizon }, DATE, 'pm')

test('an all-zero horizon gives the official times to within 10 s', () => {
  const belowPolarCircles = anyPlace.filter(({ lat }) => Math.abs(lat) < 64)

  fc.assert(
    fc.property(belowPolarCircles, anyDate, (place, date) => {
      const day = solarDay(place, date)
      const { visibleSunrise, visibleSunset } = visibleTimes(place, date, FLAT)

      expect(Math.abs(visibleSunrise - day.sunrise)).toBeLessThan(10000)
      expect(Math.abs(visibleSunset - day.sunset)).toBeLessThan(10000)
    })
  )
})

test('a flat horizon reads as open', () => {
  expect(eveningWith(FLAT).state).toBe('open')
})

test('a high ridge to the west takes the sun before golden hour', () => {
  expect(eveningWith(WESTERN_RIDGE)).toMatchObject({ state: 'hills', missesGoldenHour: true })
})

test('a 3,000 m summit keeps the sun only until the sea horizon takes it', () => {
  const { state, at } = eveningWith(SUMMIT)

  expect(state).toBe('longer')
  expect((at - sunset) / MINUTE_MS).toBeCloseTo(9.5, 0)
})

test('a sun that comes out from behind a peak sets only when it last goes', () => {
  const peak = horizonOf((azimuth) => (azimuth > 235 && azimuth < 250 ? 40 : 0))

  expect(sunClearance(INNSBRUCK, peak, sunset - 2.5 * HOUR_MS)).toBeLessThan(0)
  expect(eveningWith(peak).state).toBe('open')
})

test('a deep gorge hides the sun all day', () => {
  expect(eveningWith(DEEP_GORGE)).toMatchObject({ state: 'hidden', at: null })
})

test('polar night is not blamed on the hills', () => {
  expect(visibleEvent({ place: LONGYEARBYEN, horizon: DEEP_GORGE }, '2027-12-21', 'pm').state).toBe(
    'none'
  )
})

test('the midnight sun can still go behind a hill', () => {
  const site = { place: TROMSO, horizon: horizonOf(() => 8) }

  expect(visibleEvent(site, '2027-06-21', 'pm').state).toBe('hills')
})

test('over any jagged skyline, the sun is never in view after the visible sunset', () => {
  const skyline = fc.array(fc.integer({ min: 0, max: 25 }), { minLength: 90, maxLength: 90 })

  fc.assert(
    fc.property(skyline, anyDate, (heights, date) => {
      const horizon = horizonOf((azimuth) => heights[Math.floor(azimuth / 4)])
      const { visibleSunset } = visibleTimes(INNSBRUCK, date, horizon)
      const later = Array.from(
        { length: 300 },
        (_, minute) => visibleSunset + (minute + 1) * MINUTE_MS
      )
      const isInView = (instant) => sunClearance(INNSBRUCK, horizon, instant) > 0

      expect([visibleSunset, ...later].filter(isInView)).toEqual([visibleSunset])
    })
  )
})
