import { firingTimeText } from '../../../utils/alerts/ruleText'
import { HOUR_MS } from '../../../utils/time/units'
import { ENGLISH, plain } from '../../fixtures/formats'
import { DEEP_GORGE, WESTERN_RIDGE } from '../../fixtures/horizons'
import {
  APIA,
  INNSBRUCK,
  KATHMANDU,
  KIRITIMATI,
  LONDON,
  LONGYEARBYEN,
  REYKJAVIK,
  SANTIAGO,
  TROMSO,
} from '../../fixtures/places'
import { planFor } from '../../fixtures/plans'
import { FAIR_40, GREAT_80, HIDDEN_68 } from '../../fixtures/skies'

const SUNRISE = { phase: 'sunrise', offsetMin: 0 }
const SUNSET = { phase: 'sunset', offsetMin: 0 }
const POLAR_NIGHT = { place: LONGYEARBYEN, at: '2027-12-21T04:00Z' }

const when = (alert) => plain(`${alert.date} ${firingTimeText(alert, alert.site, ENGLISH)}`)
const firstOf = (rule, setting) => when(planFor(rule, setting).alerts[0])
const firstSkip = (rule, setting) => planFor(rule, setting).outlooks[0].days[0].skipped

test.each([
  ['blueAM', '05:31'],
  ['goldenAM', '05:44'],
  ['sunrise', '06:04'],
  ['goldenPM', '17:29'],
  ['sunset', '18:13'],
  ['bluePM', '18:34'],
])('in London at the equinox, a rule for %s fires at %s', (phase, time) => {
  expect(firstOf({ phase, offsetMin: 0 }, { at: '2027-03-20T01:00Z' })).toBe(`2027-03-20 ${time}`)
})

describe('the 14 dates', () => {
  test.each([
    ['start today while its moment is still to come', '17:42:59', '2027-03-20', '2027-04-02'],
    ['start tomorrow once that moment has come', '17:43:00', '2027-03-21', '2027-04-03'],
  ])('%s', (_, time, first, last) => {
    const dates = planFor({}, { at: `2027-03-20T${time}Z` }).alerts.map(({ date }) => date)

    expect([dates[0], dates.at(-1), dates.length]).toEqual([first, last, 14])
  })

  test('leave out one that has fired, though the rule now asks for a later time', () => {
    const [fired] = planFor({}).alerts
    const later = { offsetMin: 0, scheduledIds: [fired.id] }

    expect(firstOf(later, { at: '2027-03-20T17:50Z' })).toBe('2027-03-21 18:15')
  })
})

describe('around the world', () => {
  test.each([
    { place: APIA, rule: SUNRISE, at: '2027-01-15T01:00+13:00', expected: '2027-01-15 06:10' },
    { place: APIA, rule: SUNSET, at: '2027-01-15T01:00+13:00', expected: '2027-01-15 19:02' },
    {
      place: KIRITIMATI,
      rule: SUNRISE,
      at: '2027-01-15T01:00+14:00',
      expected: '2027-01-15 06:38',
    },
    { place: KIRITIMATI, rule: SUNSET, at: '2027-01-15T01:00+14:00', expected: '2027-01-15 18:40' },
    { place: KATHMANDU, rule: SUNRISE, at: '2027-03-20T01:00+05:45', expected: '2027-03-20 06:08' },
    { place: TROMSO, rule: SUNRISE, at: '2027-05-18T00:10+02:00', expected: '2027-05-18 01:01' },
  ])("$place.name's $rule.phase alert is at $expected", ({ place, rule, at, expected }) => {
    expect(firstOf(rule, { place, at })).toBe(expected)
  })

  test.each([
    { place: LONDON, at: '2027-03-27T01:00Z', times: ['05:48', '06:46'] },
    { place: LONDON, at: '2027-10-30T01:00Z', times: ['07:50', '06:52'] },
    { place: SANTIAGO, at: '2027-09-04T05:00Z', times: ['06:57', '07:56'] },
  ])('alerts follow the sun across the clock change of $at in $place.name', (change) => {
    const { alerts } = planFor(SUNRISE, change)

    expect(alerts.slice(0, 2).map((alert) => when(alert).slice(11))).toEqual(change.times)
  })

  test("a sunset after midnight still fires after that midnight, on its evening's weekday", () => {
    const mondays = { ...SUNSET, weekdays: [1] }

    expect(firstOf(mondays, { place: REYKJAVIK, at: '2027-06-22T00:01Z' })).toBe(
      '2027-06-21 00:04 +1'
    )
  })

  test('an offset can reach back into the evening before', () => {
    const setting = { place: TROMSO, at: '2027-05-17T20:00+02:00' }

    expect(firstOf({ ...SUNRISE, offsetMin: 120 }, setting)).toBe('2027-05-18 23:01 −1')
  })

  test('on a day that is golden throughout, the evening golden hour starts at solar noon', () => {
    const setting = { place: REYKJAVIK, at: '2027-12-21T08:00Z' }

    expect(firstOf({ phase: 'goldenPM', offsetMin: 0 }, setting)).toBe('2027-12-21 13:26')
  })

  test('under the midnight sun there is no sunset alert', () => {
    expect(planFor(SUNSET, { place: TROMSO, at: '2027-06-21T00:30+02:00' }).alerts).toEqual([])
  })

  test('blue hour fires on a day with twilight but no sun', () => {
    const { alerts } = planFor(
      { phase: 'blueAM' },
      { place: LONGYEARBYEN, at: '2027-02-10T01:00Z' }
    )

    expect(alerts[0].date).toBe('2027-02-10')
  })
})

describe('counting from the visible time', () => {
  const VISIBLE_SUNSET = { ...SUNSET, fromVisible: true }
  const valley = (horizon) => ({ place: INNSBRUCK, at: '2027-09-23T08:00Z', horizon })

  test('follows the hills', () => {
    expect(firstOf(VISIBLE_SUNSET, valley(WESTERN_RIDGE))).toBe('2027-09-23 18:15')
  })

  test('is not done unless the rule asks for it', () => {
    expect(firstOf(SUNSET, valley(WESTERN_RIDGE))).toBe('2027-09-23 19:11')
  })

  test('falls back on the official time with no horizon', () => {
    expect(firstOf(VISIBLE_SUNSET, valley(null))).toBe('2027-09-23 19:11')
  })

  test('skips a day when the sun never clears the hills', () => {
    expect(firstSkip(VISIBLE_SUNSET, valley(DEEP_GORGE))).toBe('behindHills')
  })
})

describe('a minimum score', () => {
  test.each([
    ['is met by an equal score', 80, GREAT_80, null],
    ['is not met by one point less', 81, GREAT_80, 'belowScore'],
    ['is not met by a hidden sky', 55, HIDDEN_68, 'lowCloud'],
    ['waits for a forecast, even when it is 0', 0, null, 'waiting'],
  ])('%s', (_, minScore, sky, skipped) => {
    expect(firstSkip({ minScore }, { sky })).toBe(skipped)
  })

  test('has nothing to go by on a day with no sunrise', () => {
    const setting = { place: LONGYEARBYEN, at: '2027-02-10T01:00Z', sky: GREAT_80 }

    expect(firstSkip({ phase: 'blueAM', minScore: 10 }, setting)).toBe('noScore')
  })
})

describe('an alarm with a latest time', () => {
  const wakeBy = (latestTime) => ({ ...SUNRISE, isAlarm: true, latestTime })

  test('rings with the sun when that comes first', () => {
    expect(firstOf(wakeBy('07:00'))).toBe('2027-03-21 06:02')
  })

  test('rings at that time when the sun comes later', () => {
    expect(firstOf(wakeBy('05:45'))).toBe('2027-03-21 05:45')
  })

  test('does not ring again with the sun after ringing at that time', () => {
    expect(firstOf(wakeBy('05:45'), { at: '2027-03-21T05:50Z' })).toBe('2027-03-22 05:45')
  })

  test('rings as a clock alarm through the polar night', () => {
    expect(firstOf(wakeBy('07:00'), POLAR_NIGHT)).toBe('2027-12-21 07:00')
  })

  test('stays silent under its minimum score', () => {
    expect(planFor({ ...wakeBy('05:45'), minScore: 75 }, { sky: FAIR_40 }).alerts).toEqual([])
  })

  test.each([
    ['23:30', '2027-06-21 23:30'],
    ['00:30', '2027-06-21 00:04 +1'],
  ])('of %s is compared as an instant with a sunset at 00:04', (latestTime, expected) => {
    const setting = { place: REYKJAVIK, at: '2027-06-21T12:00Z' }

    expect(firstOf({ ...SUNSET, isAlarm: true, latestTime }, setting)).toBe(expected)
  })

  test("keeps the phone's clock once the phone has left Here", () => {
    const [alarm] = planFor(wakeBy('07:00'), { awayZone: 'America/New_York' }).alerts

    expect(alarm.at).toBe(Date.parse('2027-03-21T07:00-04:00'))
  })
})

describe('with more than the phone can hold', () => {
  const tenRules = Array.from({ length: 10 }, (_, offsetMin) => ({ offsetMin }))

  test('the nearest 59 are kept', () => {
    const { alerts, outlooks } = planFor(tenRules)
    const wanted = outlooks.flatMap(({ firings }) => firings.map(({ at }) => at))

    expect(alerts.map(({ at }) => at)).toEqual(wanted.toSorted((a, b) => a - b).slice(0, 59))
  })

  test('the sixtieth is a notice at the last noon before they run out', () => {
    expect(planFor(tenRules).notices).toMatchObject([
      { kind: 'runningOut', at: Date.parse('2027-03-25T12:00Z') },
    ])
  })
})

test('the last notice comes in the daytime, ahead of the last sunrise alarm', () => {
  const { alerts, notices } = planFor({ ...SUNRISE, isAlarm: true })

  expect((alerts.at(-1).at - notices[0].at) / HOUR_MS).toBeCloseTo(18.5, 0)
})

test('with every rule off there is nothing to schedule, not even the last notice', () => {
  expect(planFor({ enabled: false })).toMatchObject({ alerts: [], notices: [] })
})

test('a rule whose Spot is gone is passed over', () => {
  expect(planFor({ placeId: 'deleted' }).alerts).toEqual([])
})
