import * as fc from 'fast-check'

import {
  instantOfStep,
  lastStep,
  nextPlayedStep,
  sameClockOn,
  yearAround,
} from '../../../utils/map/sliders'
import { bandAt, timeline } from '../../../utils/sun/timeline'
import { addDays } from '../../../utils/time/dates'
import { anyDate, anyPlace } from '../../fixtures/arbitraries'
import { LONDON, LONGYEARBYEN } from '../../fixtures/places'

function playedSteps(day) {
  const steps = new Set()
  let step = nextPlayedStep(day, 0)
  while (!steps.has(step)) {
    steps.add(step)
    step = nextPlayedStep(day, step)
  }
  return [...steps]
}

test('in December, the date slider reaches into next year', () => {
  expect(yearAround('2027-12-20', '2027-12-20')).toMatchObject({
    first: '2027-12-01',
    dayCount: 366,
  })
})

test('any date has a place on the date slider', () => {
  fc.assert(
    fc.property(anyDate, anyDate, (date, today) => {
      const { first, dayCount } = yearAround(date, today)
      return first <= date && date < addDays(first, dayCount)
    })
  )
})

test('the date slider names each month once', () => {
  fc.assert(
    fc.property(anyDate, (today) => {
      const { months } = yearAround(today, today)
      return new Set(months.map((date) => date.slice(5, 7))).size === 12
    })
  )
})

test('the time of day holds across a clock change', () => {
  const winterNoon = Date.parse('2027-01-10T12:00Z')

  expect(sameClockOn('2027-07-10', winterNoon, LONDON.timezone)).toBe(
    Date.parse('2027-07-10T11:00Z')
  )
})

test.each([
  ['2027-03-28', 23],
  ['2027-06-01', 24],
  ['2027-10-31', 25],
])('the time slider of %s has twelve steps for each of its %i hours', (date, hours) => {
  expect(lastStep(timeline(LONDON, date)) + 1).toBe(12 * hours)
})

test('playing spends no more than one step in the night', () => {
  const day = timeline(LONDON, '2027-03-20')
  const isNight = (step) => bandAt(day, instantOfStep(day, step)).phase === 'night'

  expect(playedSteps(day).filter(isNight).length).toBeLessThanOrEqual(1)
})

test('a day that is all night still plays', () => {
  expect(playedSteps(timeline(LONGYEARBYEN, '2027-12-21'))).toHaveLength(288)
})

test('playing never leaves the day', () => {
  fc.assert(
    fc.property(anyPlace, anyDate, (place, date) => {
      const day = timeline(place, date)
      return playedSteps(day).every((step) => step >= 0 && step <= lastStep(day))
    })
  )
})
