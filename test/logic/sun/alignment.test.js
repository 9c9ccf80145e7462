import * as fc from 'fast-check'

import { degreesApart } from '../../../utils/map/bearings'
import { findAlignments, missedRange, seenEvent } from '../../../utils/sun/alignment'
import { datesFrom, daysBetween } from '../../../utils/time/dates'
import { anyPlace } from '../../fixtures/arbitraries'
import { DEEP_GORGE, FLAT, horizonOf, SUMMIT, WESTERN_RIDGE } from '../../fixtures/horizons'
import { INNSBRUCK, LONDON, NEW_YORK, SYDNEY, TROMSO } from '../../fixtures/places'

const NEW_YEAR = '2027-01-01'
const YEAR = datesFrom(NEW_YEAR, 366)
const JAGGED = horizonOf((azimuth) => 9 + 6 * Math.sin(azimuth / 9) + 2 * Math.sin(azimuth), 900)

const datesOf = (site, bearing, from = NEW_YEAR) =>
  findAlignments(site, bearing, from).map((alignment) => alignment.date)

test('the sun sets down the cross streets of Manhattan in late May and mid July', () => {
  expect(findAlignments({ place: NEW_YORK }, 299.1, NEW_YEAR)).toMatchObject([
    { kind: 'sunset', date: expect.stringMatching(/^2027-05-2/) },
    { kind: 'sunset', date: expect.stringMatching(/^2027-07-1/) },
  ])
})

test('south of the equator too, the sun rises due east at the equinoxes', () => {
  expect(findAlignments({ place: SYDNEY }, 90.5, NEW_YEAR)).toMatchObject([
    { kind: 'sunrise', date: expect.stringMatching(/^2027-03-2[12]/) },
    { kind: 'sunrise', date: expect.stringMatching(/^2027-09-2[34]/) },
  ])
})

test('the search runs on into next year, soonest first', () => {
  const months = datesOf({ place: LONDON }, 270, '2027-06-01').map((date) => date.slice(0, 7))

  expect(months).toEqual(['2027-09', '2028-03'])
})

test('the weeks around a solstice are one alignment', () => {
  const [only, ...others] = findAlignments({ place: LONDON }, 311, NEW_YEAR)

  expect(others).toEqual([])
  expect(daysBetween(only.firstDate, only.lastDate)).toBeGreaterThan(20)
})

test('a ridge moves a western sunset weeks towards summer', () => {
  const [level] = datesOf({ place: INNSBRUCK }, 270)
  const [onRidge] = datesOf({ place: INNSBRUCK, horizon: WESTERN_RIDGE }, 270)

  expect(daysBetween(level, onRidge)).toBeGreaterThan(14)
})

test('an open horizon gives the official times, as Today shows them', () => {
  expect(findAlignments({ place: LONDON, horizon: FLAT }, 250, NEW_YEAR)).toEqual(
    findAlignments({ place: LONDON }, 250, NEW_YEAR)
  )
})

test('a wall too high for the sun has no alignment', () => {
  expect(datesOf({ place: INNSBRUCK, horizon: DEEP_GORGE }, 270)).toEqual([])
})

test('under the Arctic sun, a sunset can be almost due north', () => {
  expect(datesOf({ place: TROMSO }, 340)).toHaveLength(2)
})

test('a bearing beyond the solstices is told the range that the sun keeps to', () => {
  const { kind, from, to } = missedRange({ place: LONDON }, 200, NEW_YEAR)

  expect([kind, Math.round(from), Math.round(to)]).toEqual(['sunset', 232, 311])
})

test('there is no range to tell where a solstice has no sunset', () => {
  expect(missedRange({ place: TROMSO }, 181, NEW_YEAR)).toBeNull()
})

test('sifting by declination finds every day that trying each one finds', () => {
  const anyHorizon = fc.constantFrom(null, SUMMIT, JAGGED)

  fc.assert(
    fc.property(anyPlace, anyHorizon, fc.nat(), (place, horizon, pick) => {
      const site = { place, horizon }
      const events = YEAR.flatMap((date) => ['am', 'pm'].map((side) => seenEvent(site, date, side)))
      const seen = events.filter((event) => event.at)
      const bearing = seen[pick % seen.length].azimuth
      const expected = seen.filter((event) => degreesApart(event.azimuth, bearing) <= 1)

      const found = findAlignments(site, bearing, NEW_YEAR).flatMap(({ firstDate, lastDate }) =>
        YEAR.filter((date) => date >= firstDate && date <= lastDate)
      )
      expect(found.sort()).toEqual(expected.map((event) => event.date))
    }),
    { numRuns: 12 }
  )
})
