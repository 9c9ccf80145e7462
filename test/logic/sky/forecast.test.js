import { forecastFor, forecastKey, scoredHours, skyAt } from '../../../utils/sky/forecast'
import { HOUR_MS, MINUTE_MS } from '../../../utils/time/units'
import { LONDON } from '../../fixtures/places'
import { FAIR_40, GREAT_80, steadyForecast } from '../../fixtures/skies'

const SIX_PM = Date.parse('2027-03-20T18:00Z')
const london = steadyForecast(LONDON, GREAT_80, SIX_PM)
const held = { [forecastKey(LONDON)]: london }

test.each([
  [29, 80],
  [31, 40],
])('an event %i minutes past the hour takes the nearer hour', (minutes, score) => {
  const hours = [
    { time: SIX_PM, ...GREAT_80 },
    { time: SIX_PM + HOUR_MS, ...FAIR_40 },
  ]

  expect(skyAt({ hours }, SIX_PM + minutes * MINUTE_MS).score).toBe(score)
})

test('an event past the last hour has no sky', () => {
  expect(skyAt(london, london.hours.at(-1).time + HOUR_MS)).toBeNull()
})

test('a place 9 km away borrows the forecast', () => {
  expect(forecastFor(held, { ...LONDON, lat: LONDON.lat + 0.08 })).toBe(london)
})

test('a place 11 km away does not', () => {
  expect(forecastFor(held, { ...LONDON, lat: LONDON.lat + 0.1 })).toBeNull()
})

test('only the hours around sunrise and sunset are kept', () => {
  const kept = scoredHours(london.hours, LONDON, ['2027-03-20'])

  expect(kept.map(({ time }) => new Date(time).getUTCHours())).toEqual([6, 7, 18, 19])
})
