import * as fc from 'fast-check'

import { gridRows } from '../../../utils/journal/groups'
import { insightsOf } from '../../../utils/journal/insights'
import { anyInstant } from '../../fixtures/arbitraries'
import { anEntry, manyEntries } from '../../fixtures/entries'
import { LONDON, PARIS, TOKYO, TOWNS } from '../../fixtures/places'

const anyEntries = fc
  .array(
    fc.record({
      takenAt: anyInstant,
      place: fc.constantFrom(...TOWNS),
      rating: fc.integer({ min: 1, max: 5 }),
      sky: fc.option(fc.record({ score: fc.nat(100) })),
    })
  )
  .map((list) => list.map(anEntry))

const total = (items) => items.reduce((sum, { count }) => sum + count, 0)
const scored = (score, rating) => anEntry({ rating, sky: { score, hidden: null } })
const placeCounts = (places) =>
  insightsOf(places.map((place) => anEntry({ place }))).places.map(({ newest, count }) => [
    newest.place.name,
    count,
  ])

test('every entry counts in exactly one month and one place', () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      const { years, places } = insightsOf(entries)

      expect([total(years.flat()), total(places)]).toEqual([entries.length, entries.length])
    })
  )
})

test('every entry with a score is in exactly one dot', () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      expect(total(insightsOf(entries).forecast.dots)).toBe(entries.filter(({ sky }) => sky).length)
    })
  )
})

test('every entry is in the grid exactly once', () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      const inGrid = gridRows(entries).flatMap((row) => row.entries ?? row.entry ?? [])

      expect(inGrid.map(({ id }) => id).sort()).toEqual(entries.map(({ id }) => id))
    })
  )
})

test('an entry counts in the month of its own place', () => {
  const entry = anEntry({ place: TOKYO, takenAt: Date.parse('2026-12-31T21:50Z') })

  expect(insightsOf([entry]).years[0].at(-1)).toEqual({ month: '2027-01-01', count: 1 })
})

test('the most-used place comes first', () => {
  expect(placeCounts([LONDON, PARIS, PARIS])).toEqual([
    ['Paris', 2],
    ['London', 1],
  ])
})

test('two towns of one name are two places', () => {
  const texan = { name: 'Paris', lat: 33.66, lon: -95.56, timezone: 'America/Chicago' }

  expect(placeCounts([PARIS, texan])).toHaveLength(2)
})

test('ratings are averaged for each label of the forecast', () => {
  const { forecast } = insightsOf([scored(29, 1), scored(74, 3), scored(75, 4), scored(100, 5)])

  expect(forecast.labels.map(({ averageRating }) => averageRating)).toEqual([1, null, 3, 4.5])
})

describe('a hidden sky', () => {
  const hidden = anEntry({ rating: 1, sky: { score: 68, hidden: 'lowCloud' } })
  const { dots, labels } = insightsOf([hidden, scored(68, 1), scored(68, 4)]).forecast

  test('has a dot of its own', () => {
    expect(dots.map(({ isHidden }) => isHidden)).toEqual([true, false, false])
  })

  test('counts under no label', () => {
    expect(labels).toContainEqual({ label: 'good', averageRating: 2.5 })
  })
})

test('the chart has a bounded number of dots however large the journal', () => {
  expect(insightsOf(manyEntries(1000)).forecast.dots.length).toBeLessThanOrEqual(105)
})
