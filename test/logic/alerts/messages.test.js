import { messagesOf } from '../../../utils/alerts/messages'
import { AMERICAN, ENGLISH, FRENCH, plain } from '../../fixtures/formats'
import { FLAT, WESTERN_RIDGE } from '../../fixtures/horizons'
import { INNSBRUCK, KATHMANDU, LONDON, LONGYEARBYEN } from '../../fixtures/places'
import { planFor } from '../../fixtures/plans'
import { GREAT_80, HIDDEN_68 } from '../../fixtures/skies'

const VALLEY = { place: INNSBRUCK, at: '2027-09-23T08:00Z', horizon: WESTERN_RIDGE }
const JUST_BEFORE = '2027-03-20T17:30Z'

function messageFor(rule, { index = 0, format = ENGLISH, ...setting } = {}) {
  const deviceZone = setting.deviceZone ?? (setting.place ?? LONDON).timezone
  const { title, body } = messagesOf(planFor(rule, setting), deviceZone, format)[index]
  return { title: plain(title), body: plain(body) }
}

test('a notification names the place, the time, and the score with its verdict', () => {
  expect(messageFor({}, { at: JUST_BEFORE, sky: GREAT_80 })).toEqual({
    title: 'Sunset in 30 min · London',
    body: 'Sunset 18:13\n80 Great. Worth going out.',
  })
})

test('with no offset it says that the light is now', () => {
  expect(messageFor({ phase: 'bluePM', offsetMin: 0 }).title).toBe('Blue hour now · London')
})

test('it adds the visible time where that differs', () => {
  expect(messageFor({}, VALLEY).body).toBe('Sunset 19:11 · Visible 18:15')
})

test('it says nothing of an open horizon', () => {
  expect(messageFor({}, { horizon: FLAT }).body).toBe('Sunset 18:13')
})

test('for golden hour it says when the hills take the sun', () => {
  expect(messageFor({ phase: 'goldenPM' }, VALLEY).body).toBe(
    'Golden hour 18:31 – 19:30 · Sun visible until 18:15'
  )
})

test('it warns of a hidden sky', () => {
  expect(messageFor({}, { sky: HIDDEN_68 }).body).toContain('68 Good. Probably hidden')
})

test('with a minimum score it says when the forecast was made', () => {
  expect(messageFor({ minScore: 75 }, { at: JUST_BEFORE, sky: GREAT_80 }).body).toContain(
    '(as of 17:30)'
  )
})

test('it dates the forecast as seen from the day that it fires', () => {
  expect(messageFor({}, { sky: GREAT_80, index: 1 }).body).toContain('(as of 12:00 yesterday)')
})

test("it tags a time that is not on the phone's clock", () => {
  const setting = { place: KATHMANDU, at: '2027-03-19T20:00Z', deviceZone: 'Europe/London' }

  expect(messageFor({ phase: 'sunrise' }, setting).body).toBe('Sunrise 06:08 · UTC+5:45')
})

test('an alarm at its latest time says how long the sun will be', () => {
  const alarm = { phase: 'sunrise', offsetMin: 0, isAlarm: true, latestTime: '04:30' }

  expect(messageFor(alarm).title).toBe('Sunrise in 1 h 32 min · London')
})

test('a plain clock alarm says why it has no sun time', () => {
  const alarm = { phase: 'sunrise', isAlarm: true, latestTime: '07:00' }

  expect(messageFor(alarm, { place: LONGYEARBYEN, at: '2027-12-21T04:00Z' })).toEqual({
    title: 'Alarm · 07:00',
    body: 'Sun does not rise · Longyearbyen',
  })
})

test("it keeps the user's clock", () => {
  expect(messageFor({}, { format: AMERICAN }).body).toBe('Sunset 6:13 PM')
})

test("it speaks the user's language", () => {
  expect(messageFor({}, { format: FRENCH }).title).toBe('Coucher du soleil dans 30 min · London')
})
