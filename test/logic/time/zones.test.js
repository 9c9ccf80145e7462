import * as fc from 'fast-check'
import { DateTime, IANAZone } from 'luxon'

import { isDate } from '../../../utils/time/dates'
import { instantAt, offsetMinutes, wallClock, zoneTag } from '../../../utils/time/zones'
import { anyInstant, anyPlace } from '../../fixtures/arbitraries'

const EQUINOX = Date.parse('2027-03-20T12:00Z')

afterEach(() => jest.restoreAllMocks())

test('Europe/Kyiv works on a phone that knows only Europe/Kiev', () => {
  const { DateTimeFormat } = Intl
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid time zone')
    return new DateTimeFormat(locale, options)
  })

  expect(IANAZone.isValidZone('Europe/Kyiv')).toBe(false)
  expect(offsetMinutes(EQUINOX, 'Europe/Kyiv')).toBe(120)
})

test.each([
  ['Asia/Kathmandu', 'UTC+5:45'],
  ['America/St_Johns', 'UTC−2:30'],
  ['Asia/Tokyo', 'UTC+9'],
  ['Europe/Lisbon', null],
])('from London, %s is tagged %s', (timezone, tag) => {
  expect(zoneTag(EQUINOX, timezone, 'Europe/London')).toBe(tag)
})

test('a midnight that the clocks skip becomes 01:00', () => {
  const start = instantAt({ date: '2027-09-05' }, 'America/Santiago')

  expect(wallClock(start, 'America/Santiago')).toEqual({ date: '2027-09-05', hour: 1, minute: 0 })
})

test('remembered offsets give the same wall clock as asking every time', () => {
  fc.assert(
    fc.property(anyPlace, anyInstant, ({ timezone }, instant) => {
      const asked = DateTime.fromMillis(instant, { zone: timezone })

      expect(wallClock(instant, timezone)).toEqual({
        date: asked.toISODate(),
        hour: asked.hour,
        minute: asked.minute,
      })
    }),
    { numRuns: 1000 }
  )
})

test.each(['2027-02-30', '2027-13-01', '20270320', 'tomorrow', '0001-01-01', undefined])(
  '%s is not a date',
  (text) => {
    expect(isDate(text)).toBe(false)
  }
)
