import { skyLines, skyMarks } from '../../../utils/ar/skyScene'
import { RADIANS_PER_DEGREE } from '../../../utils/numbers'
import { ENGLISH } from '../../fixtures/formats'
import { WESTERN_RIDGE } from '../../fixtures/horizons'
import { INNSBRUCK, KATHMANDU, LONDON, LONGYEARBYEN } from '../../fixtures/places'

const heightDeg = ([, , up]) => Math.asin(up) / RADIANS_PER_DEGREE

function labelsOf(kind, site, date, now = '2027-08-01T00:00Z') {
  return skyMarks(site, { date, now: Date.parse(now) }, ENGLISH)
    .filter((mark) => mark.kind === kind)
    .map(({ label }) => label)
}

test('the evening’s golden segment runs down through the golden hour’s heights', () => {
  const [, evening] = skyLines({ place: LONDON }, '2027-03-20').golden

  expect([evening[0], evening.at(-1)].map(heightDeg)).toEqual([
    expect.closeTo(6.1, 0),
    expect.closeTo(-3.5, 0),
  ])
})

test('the ridge is drawn at its own height', () => {
  const [ridge] = skyLines({ place: LONDON, horizon: WESTERN_RIDGE }, '2027-03-20').ridge

  expect(heightDeg(ridge[270])).toBeCloseTo(9)
})

test('the hours are those of the place’s own clock', () => {
  expect(labelsOf('hour', { place: KATHMANDU }, '2027-03-20').slice(9, 12)).toEqual([
    '09:00',
    '10:00',
    '11:00',
  ])
})

test('the day that the clocks go forward has 23 hour marks', () => {
  expect(labelsOf('hour', { place: LONDON }, '2027-03-28')).toHaveLength(23)
})

test('the hour that the sun stands on gives up its label', () => {
  const labels = labelsOf('hour', { place: LONDON }, '2027-03-20', '2027-03-20T12:05Z')

  expect(labels.slice(11, 14)).toEqual(['11:00', null, '13:00'])
})

test('a ridge adds a mark where it takes the sun', () => {
  const site = { place: INNSBRUCK, horizon: WESTERN_RIDGE }

  expect(labelsOf('visible', site, '2027-09-23')).toEqual(['Visible 18:15'])
})

test('the midnight sun has no sunrise or sunset mark', () => {
  expect(labelsOf('official', { place: LONGYEARBYEN }, '2027-06-21')).toEqual([])
})
