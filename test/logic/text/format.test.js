import { MINUTE_MS } from '../../../utils/time/units'
import { AMERICAN, ENGLISH, FRENCH, plain, SPANISH } from '../../fixtures/formats'

const at = (time) => Date.parse(`2027-03-01T${time}Z`)

test.each([
  ['18:13:29', '18:13'],
  ['18:13:30', '18:14'],
  ['23:59:45', '00:00 +1'],
])('%s shows as %s', (time, shown) => {
  expect(plain(ENGLISH.time(at(time), 'UTC', '2027-03-01'))).toBe(shown)
})

test.each([
  ['00:04', '12:04 AM'],
  ['12:00', '12:00 PM'],
  ['19:11', '7:11 PM'],
])('a 12-hour clock shows %s as %s', (time, shown) => {
  expect(plain(AMERICAN.time(at(time), 'UTC'))).toBe(shown)
})

test.each([
  ['Monday 1 March', ENGLISH],
  ['lundi 1er mars', FRENCH],
  ['lunes, 1 de marzo', SPANISH],
])('a date reads "%s"', (shown, format) => {
  expect(format.date('2027-03-01')).toBe(shown)
})

test.each([
  [0.2, '1 min'],
  [60, '1 h'],
  [134, '2 h 14 min'],
])('%d minutes read "%s"', (minutes, shown) => {
  expect(plain(ENGLISH.duration(minutes * MINUTE_MS))).toBe(shown)
})

test.each([
  [1940000, '1,940 km', ENGLISH],
  [4200, '4,2 km', FRENCH],
  [24000, '15 mi', AMERICAN],
])('%i m reads "%s"', (metres, shown, format) => {
  expect(plain(format.distance(metres))).toBe(shown)
})

test('a bearing just short of north reads 0° N', () => {
  expect(plain(ENGLISH.bearing(359.7))).toBe('0° N')
})

test('"as of" adds the day when it was not today', () => {
  expect(ENGLISH.asOf(at('14:05'), Date.parse('2027-03-04T09:00Z'), 'UTC')).toBe(
    'as of 14:05 Mon 1 Mar'
  )
})
