import * as fc from 'fast-check'

import { sunPosition } from '../../../utils/sun/position'
import { bandNear, timeline } from '../../../utils/sun/timeline'
import { HOUR_MS, MINUTE_MS } from '../../../utils/time/units'
import { anyDate, anyPlace } from '../../fixtures/arbitraries'
import { ENGLISH } from '../../fixtures/formats'
import { LONDON, LONGYEARBYEN, REYKJAVIK, SANTIAGO } from '../../fixtures/places'

const phasesOf = (place, date) =>
  timeline(place, date)
    .bands.map((band) => band.phase)
    .join(' ')

test('an ordinary day goes from night to day and back', () => {
  expect(phasesOf(LONDON, '2027-03-20')).toBe('night blue golden day golden blue night')
})

test.each([
  { place: LONDON, date: '2027-03-28', hours: 23 },
  { place: LONDON, date: '2027-10-31', hours: 25 },
  { place: SANTIAGO, date: '2027-09-05', hours: 23 },
])('$place.name has $hours hours on $date, when its clocks change', ({ place, date, hours }) => {
  const { from, until } = timeline(place, date)

  expect(until - from).toBe(hours * HOUR_MS)
})

test('a sun that stays low gives one golden band', () => {
  const golden = timeline(REYKJAVIK, '2027-12-21').bands.filter((band) => band.phase === 'golden')
  const times = golden.flatMap(({ from, until }) =>
    [from, until].map((at) => ENGLISH.time(at, 'UTC'))
  )

  expect(times).toEqual(['10:30', expect.stringMatching(/16:2[012]/)])
})

test('a sun that does not rise still gives twilight around noon', () => {
  expect(phasesOf(LONGYEARBYEN, '2027-02-10')).toBe('night blue golden blue night')
})

test('light from the evening before spills past midnight', () => {
  expect(phasesOf(REYKJAVIK, '2027-06-22')).toBe('golden day golden')
})

test('bands cover any day with no gap or overlap', () => {
  fc.assert(
    fc.property(anyPlace, anyDate, (place, date) => {
      const { from, until, bands } = timeline(place, date)

      expect([...bands.map((band) => band.from), until]).toEqual([
        from,
        ...bands.map((band) => band.until),
      ])
    }),
    { numRuns: 1000 }
  )
})

test("the sun's height in the middle of any band fits its phase", () => {
  const apparentRanges = {
    night: [-90, -5.3],
    blue: [-5.7, -3.3],
    golden: [-3.7, 6.3],
    day: [6, 90],
  }

  fc.assert(
    fc.property(anyPlace, anyDate, (place, date) =>
      timeline(place, date).bands.every(({ phase, from, until }) => {
        const [lowest, highest] = apparentRanges[phase]
        const { elevation } = sunPosition(place, (from + until) / 2)
        return elevation >= lowest && elevation <= highest
      })
    ),
    { numRuns: 1000 }
  )
})

test('a tap beside the thin blue band goes to it', () => {
  const day = timeline(LONDON, '2027-03-20')
  const blue = day.bands[1]

  expect(bandNear(day, blue.from - 40 * MINUTE_MS, 90 * MINUTE_MS)).toBe(blue)
})

test('a tap in the middle of the night goes to the night', () => {
  const day = timeline(LONDON, '2027-03-20')

  expect(bandNear(day, day.from + 2 * HOUR_MS, 90 * MINUTE_MS).phase).toBe('night')
})
