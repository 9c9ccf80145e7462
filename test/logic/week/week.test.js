import * as fc from 'fast-check'

import { compareSkies } from '../../../utils/sky/verdict'
import { dateAt } from '../../../utils/time/zones'
import { bestFirst, bestOf, weeksAt } from '../../../utils/week/week'
import { anyConditions, anyInstant, anyPlace } from '../../fixtures/arbitraries'
import { LISBON, LONDON, LONGYEARBYEN, TOKYO } from '../../fixtures/places'
import { GREAT_80, HIDDEN_68, steadyHours } from '../../fixtures/skies'
import { changingHours } from '../../fixtures/weeks'

const GOOD_58 = { ...GREAT_80, highCloud: 0 }

function week(skies, { place = LONDON, at = '2027-03-20T14:00Z' } = {}) {
  const now = Date.parse(at)
  const site = { place, forecast: { hours: changingHours(skies, now) } }
  return weeksAt([site], at.slice(0, 10), now)[0]
}

test('the best morning and the best evening are picked apart', () => {
  const best = bestOf([week({ '2027-03-22 am': GREAT_80, '2027-03-26 pm': GREAT_80 })])

  expect([best.am.date, best.pm.date]).toEqual(['2027-03-22', '2027-03-26'])
})

test('an eighth day does not count', () => {
  expect(bestOf([week({ '2027-03-27 pm': GREAT_80 })]).pm.sky.score).toBe(40)
})

test('a morning that is over cannot be the best', () => {
  expect(bestOf([week({ '2027-03-20 am': GREAT_80 })]).am.date).toBe('2027-03-21')
})

test('an evening still counts in its afterglow', () => {
  const afterSunset = week({ '2027-03-20 pm': GREAT_80 }, { at: '2027-03-20T18:25Z' })

  expect(bestOf([afterSunset]).pm.date).toBe('2027-03-20')
})

test('a hidden sky loses to a lower score that is worth going out for', () => {
  const best = bestOf([week({ '2027-03-21 pm': HIDDEN_68, '2027-03-24 pm': GOOD_58 })])

  expect(best.pm.date).toBe('2027-03-24')
})

test('of two equal skies the sooner is the best', () => {
  const best = bestOf([week({ '2027-03-25 pm': GREAT_80, '2027-03-22 pm': GREAT_80 })])

  expect(best.pm.date).toBe('2027-03-22')
})

test('a week of polar night has no best', () => {
  const dark = week({}, { place: LONGYEARBYEN, at: '2027-12-15T12:00Z' })

  expect(bestOf([dark])).toEqual({ am: null, pm: null })
})

test("tonight is already over in Tokyo during London's afternoon", () => {
  const [tonight, tomorrow] = week({}, { place: TOKYO }).pm

  expect([tonight.isOver, tomorrow.isOver]).toEqual([true, false])
})

test('weeks are ordered by their best evening', () => {
  const weeks = [week({}), week({ '2027-03-25 pm': GREAT_80 }, { place: LISBON })]

  expect(bestFirst(weeks, 'pm').map(({ site }) => site.place)).toEqual([LISBON, LONDON])
})

test('anywhere and at any time, no evening to come beats the best', () => {
  const anySkies = fc.array(anyConditions, { minLength: 7, maxLength: 7 })

  fc.assert(
    fc.property(anyPlace, anyInstant, anySkies, (place, now, skies) => {
      const hours = steadyHours({}, now).map((hour, index) => ({ ...hour, ...skies[index % 7] }))
      const [days] = weeksAt([{ place, forecast: { hours } }], dateAt(now, place.timezone), now)
      const best = bestOf([days]).pm

      return days.pm.every(({ at, sky }) => at <= now || compareSkies(best.sky, sky) <= 0)
    })
  )
})
