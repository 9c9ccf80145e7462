import * as fc from 'fast-check'

import { frameAt } from '../../../utils/glance/frame'
import {
  answerAt,
  countdownAt,
  openGlance,
  rowAt,
  sunOnArc,
  viewAt,
} from '../../../utils/glance/read'
import { toSeconds } from '../../../utils/glance/rows'
import { FREE } from '../../../utils/premium/entitlement'
import { sunEvent } from '../../../utils/sun/sunEvent'
import { nextOuting, sunNow } from '../../../utils/sun/sunNow'
import { DAY_MS, HOUR_MS } from '../../../utils/time/units'
import { ANSWERS } from '../../../utils/voice/answers'
import { anyConditions, anyInstant, anyPlace } from '../../fixtures/arbitraries'
import { ENGLISH } from '../../fixtures/formats'
import { glanceFiles } from '../../fixtures/glances'
import { WESTERN_RIDGE } from '../../fixtures/horizons'
import { asHere, KATHMANDU, LONDON, LONGYEARBYEN, REYKJAVIK } from '../../fixtures/places'
import { GREAT_80, steadyForecast } from '../../fixtures/skies'

const BUILT_AT = '2027-03-20T14:05Z'
const seconds = (time) => toSeconds(Date.parse(time))

async function glanceFor(town, at = BUILT_AT, inputs) {
  const now = Date.parse(at)
  const site = { place: asHere(town), forecast: steadyForecast(town, GREAT_80, now), horizon: null }
  const files = await glanceFiles({ sites: [site], now, ...inputs })
  return openGlance((file) => files.get(file))
}

const widgetAt = (glance, time) => viewAt(glance, seconds(time), { needsPremium: true })

describe('at any instant of the next 30 days, anywhere', () => {
  const skies = fc.sample(anyConditions, { numRuns: 97, seed: 1 })
  const offsets = fc.array(fc.noBias(fc.nat(30 * DAY_MS)), { minLength: 60, maxLength: 60 })

  function holds(check) {
    const property = fc.asyncProperty(
      anyPlace,
      anyInstant,
      offsets,
      async (place, builtAt, laters) => {
        const forecast = steadyForecast(place, GREAT_80, builtAt)
        forecast.hours = forecast.hours.map(({ time }, hour) => ({
          time,
          ...skies[hour % skies.length],
        }))
        const site = { place, forecast, horizon: WESTERN_RIDGE }
        const files = await glanceFiles({ sites: [site], now: builtAt, deviceZone: 'UTC' })
        const glance = await openGlance((file) => files.get(file))

        for (const later of [0, 2 * HOUR_MS, ...laters]) {
          check(glance, { ...site, now: builtAt + later, format: ENGLISH, deviceZone: 'UTC' })
        }
      }
    )
    return fc.assert(property, { numRuns: 15, endOnFailure: true })
  }

  test("the glance's phase, time and score equal Today's", () =>
    holds((glance, setting) => {
      const { frame } = viewAt(glance, toSeconds(setting.now), { needsPremium: true })
      const { band, next } = sunNow(setting.place, setting.now)
      const outing = nextOuting(setting.place, setting.now)
      const sky = outing && sunEvent(setting, outing.date, outing.side).sky

      expect([frame.phase, frame.target, frame.sky?.score]).toEqual([
        band.phase,
        next && toSeconds(next.at),
        sky?.score,
      ])
    }))

  test('the stored frame is the one that the app would make then', () =>
    holds((glance, setting) => {
      const { frame } = viewAt(glance, toSeconds(setting.now), { needsPremium: true })

      expect(frame).toMatchObject(frameAt(setting))
    }))

  test('each stored answer is the one that the app would give then', () =>
    holds((glance, setting) => {
      for (const [question, answer] of Object.entries(ANSWERS)) {
        const row = rowAt(glance.place.answers[question], toSeconds(setting.now))

        expect(row.text).toBe(answer(setting).text)
      }
    }))
})

test("after three days unopened, a widget has that day's times and says how old its score is", async () => {
  const { frame } = widgetAt(await glanceFor(LONDON), '2027-03-23T15:00Z')

  expect(frame).toMatchObject({ eventLine: 'Sunset 18:18', asOf: 'as of 14:05 Sat 20 Mar' })
})

test('after its last day, the glance asks for the app to be opened', async () => {
  expect(widgetAt(await glanceFor(LONDON), '2027-04-20T12:00Z').notice.title).toBe('Open Rimlight')
})

test("a free user's widget is locked and leads to the Paywall", async () => {
  const glance = await glanceFor(LONDON, BUILT_AT, { entitlement: FREE })

  expect(widgetAt(glance, BUILT_AT).notice.url).toBe('rimlight://paywall?feature=widgets')
})

test('a free user still gets spoken answers', async () => {
  const glance = await glanceFor(LONDON, BUILT_AT, { entitlement: FREE })

  expect(answerAt(glance, 'untilSunset', seconds('2027-03-20T17:12Z'))).toBe(
    'The sun sets in London in 1 hour and 1 minute, at 18:13.'
  )
})

test('with no place, voice asks for one', async () => {
  const glance = await glanceFor(LONDON, BUILT_AT, { sites: [] })

  expect(answerAt(glance, 'sunset', seconds(BUILT_AT))).toBe('Open Rimlight to choose a place.')
})

test.each([null, '', '{"version":1,"pla', '{"version":2}'])(
  'an index of %j means "open the app"',
  async (text) => {
    expect(widgetAt(await openGlance(() => text), BUILT_AT).state).toBe('open')
  }
)

test('a place on another clock carries its tag', async () => {
  const glance = await glanceFor(KATHMANDU, '2027-03-19T22:00Z', { deviceZone: 'Europe/London' })

  expect(widgetAt(glance, '2027-03-19T22:00Z').frame.eventLine).toBe('Sunrise 06:08 UTC+5:45')
})

test('polar night has no timer, and names the next sunrise', async () => {
  const { frame } = widgetAt(
    await glanceFor(LONGYEARBYEN, '2027-12-21T12:00Z'),
    '2027-12-21T12:00Z'
  )

  expect(frame).toMatchObject({
    title: 'Sun does not rise',
    target: null,
    detail: 'Next sunrise 16 February',
  })
})

test('the sun is at the top of its arc at solar noon', async () => {
  const noon = '2027-03-21T12:08Z'

  expect(sunOnArc(widgetAt(await glanceFor(LONDON), noon).day, seconds(noon)).y).toBeCloseTo(1, 1)
})

describe('the live countdown', () => {
  test('runs to the start of the next golden hour, then to its end', async () => {
    expect(countdownAt(await glanceFor(LONDON), seconds(BUILT_AT))).toMatchObject({
      start: seconds('2027-03-20T17:29Z'),
      until: seconds('2027-03-20T18:34Z'),
    })
  })

  test('does not start by itself before dawn', async () => {
    expect(countdownAt(await glanceFor(LONDON), seconds('2027-03-21T03:00Z')).autoFrom).toBeNull()
  })

  test("carries on with last evening's golden hour after midnight", async () => {
    const glance = await glanceFor(REYKJAVIK, '2027-06-22T00:01Z')

    expect(countdownAt(glance, seconds('2027-06-22T00:01Z')).startLine).toMatch(/^Starts 22:/)
  })
})
