import * as fc from 'fast-check'

import { changesBetween, scheduledIdsOf } from '../../../utils/alerts/changes'
import { deliveriesOf } from '../../../utils/alerts/deliveries'
import { messagesOf } from '../../../utils/alerts/messages'
import { planAlerts } from '../../../utils/alerts/plan'
import { EVERY_DAY, latestTimeOf, PHASES, withPhase } from '../../../utils/alerts/rule'
import { weekdayOf } from '../../../utils/time/dates'
import { DAY_MS, MINUTE_MS } from '../../../utils/time/units'
import { anyConditions, anyInstant, anyPlace } from '../../fixtures/arbitraries'
import { ENGLISH } from '../../fixtures/formats'
import { DEEP_GORGE, FLAT, SUMMIT, WESTERN_RIDGE } from '../../fixtures/horizons'
import { ruleWith } from '../../fixtures/rules'
import { steadyForecast } from '../../fixtures/skies'

// Each run plans up to 40 rules over 14 dates.
const RUNS = { numRuns: 50 }

const halfTheTime = (arbitrary) => fc.option(arbitrary, { freq: 2 })

const anyRule = fc
  .record({
    phase: fc.constantFrom(...Object.keys(PHASES)),
    offsetMin: fc.nat(120),
    fromVisible: fc.boolean(),
    placeId: fc.constantFrom(null, null, 'spot', 'deleted'),
    weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
    minScore: halfTheTime(fc.nat(100)),
    isAlarm: fc.boolean(),
    latestTime: halfTheTime(fc.record({ hour: fc.nat(23), minute: fc.nat(59) }).map(latestTimeOf)),
  })
  .map((rule) => withPhase(rule, rule.phase))

const anySite = (now) =>
  fc
    .record({
      place: anyPlace,
      sky: anyConditions,
      horizon: fc.constantFrom(null, FLAT, WESTERN_RIDGE, SUMMIT, DEEP_GORGE),
      awayZone: fc.constantFrom(null, null, null, 'Asia/Tokyo'),
    })
    .map(({ sky, ...site }) => ({ ...site, forecast: steadyForecast(site.place, sky, now) }))

const anyInputs = anyInstant.chain((now) =>
  fc.record({
    rules: fc
      .array(anyRule, { maxLength: 40, size: 'max' })
      .map((rules) => rules.map((rule, index) => ruleWith({ ...rule, id: `r${index}` }))),
    sites: fc.record({ here: anySite(now), spot: anySite(now) }),
    awaySince: fc.constant(now),
    deviceZone: anyPlace.map(({ timezone }) => timezone),
    now: fc.constant(now),
  })
)

function forAnyPlan(check) {
  fc.assert(
    fc.property(anyInputs, (inputs) => {
      const plan = planAlerts(inputs)
      check({ ...plan, ...inputs, messages: messagesOf(plan, inputs.deviceZone, ENGLISH) })
    }),
    RUNS
  )
}

const ruleAndDate = ({ rule, date }) => `${rule.id} ${date}`

const afterScheduling = (rules, alerts, now) =>
  rules.map((rule) => ({ ...rule, scheduledIds: scheduledIdsOf(rule, alerts, now) }))

test('a plan never holds more than 60', () => {
  const sizes = []
  forAnyPlan(({ messages }) => sizes.push(messages.length))

  expect(Math.max(...sizes)).toBe(60)
})

test('nothing is planned in the past', () => {
  forAnyPlan(({ messages, now }) => expect(messages.filter(({ at }) => !(at > now))).toEqual([]))
})

test('every alert is on a whole minute', () => {
  forAnyPlan(({ alerts }) => expect(alerts.filter(({ at }) => at % MINUTE_MS !== 0)).toEqual([]))
})

test('no alert is for an unticked weekday', () => {
  forAnyPlan(({ alerts }) => {
    for (const { rule, date } of alerts) expect(rule.weekdays).toContain(weekdayOf(date))
  })
})

test('no alert with a minimum score is for a lower or a hidden sky', () => {
  forAnyPlan(({ alerts }) => {
    for (const { rule, event } of alerts.filter((alert) => alert.rule.minScore !== null)) {
      expect(event.sky.score).toBeGreaterThanOrEqual(rule.minScore)
      expect(event.sky.hidden).toBeNull()
    }
  })
})

test('no message has a gap where a word or a number should be', () => {
  forAnyPlan(({ messages }) => {
    for (const { title, body } of messages) {
      expect(`${title}|${body}`).not.toMatch(/null|undefined|NaN|\{\{|alerts\.|sun\.|\|$/)
    }
  })
})

test('a second run changes nothing', () => {
  const signed = (messages) => deliveriesOf(messages, 'unsupported', ENGLISH.t).toNotify

  forAnyPlan(({ messages, alerts, ...inputs }) => {
    const rules = afterScheduling(inputs.rules, alerts, inputs.now)
    const again = messagesOf(planAlerts({ ...inputs, rules }), inputs.deviceZone, ENGLISH)

    expect(changesBetween(signed(messages), signed(again), inputs.now)).toEqual({
      toCancel: [],
      toSchedule: [],
    })
  })
})

test('no rule fires twice for a date, wherever its place moves in between', () => {
  fc.assert(
    fc.property(anyInputs, fc.noBias(fc.nat(2 * DAY_MS)), (inputs, laterMs) => {
      const { alerts } = planAlerts(inputs)
      const now = inputs.now + laterMs
      const rules = afterScheduling(inputs.rules, alerts, inputs.now)
      const sites = { here: inputs.sites.spot, spot: inputs.sites.here }

      const fired = alerts.filter(({ at }) => at <= now)
      const all = [...fired, ...planAlerts({ ...inputs, rules, sites, now }).alerts].map(
        ruleAndDate
      )
      expect(all).toEqual([...new Set(all)])
    }),
    RUNS
  )
})
