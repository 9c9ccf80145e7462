import { readAlertId } from './alertId.js'
import { DAY_MS, HOUR_MS } from '../time/units.js'

// Without exact alarms, Android may deliver a notification this late.
const DELIVERY_SLACK_MS = HOUR_MS
// By then a date is over in every zone, so no journey can bring it back.
const REMEMBER_FIRED_MS = 3 * DAY_MS

const firedWithin = (id, durationMs, now) => {
  const { at } = readAlertId(id)
  return at <= now && now - at < durationMs
}

/**
 * What turns the system's `held` list into the `wanted` one. Both hold `{ id, signature }`, and
 * scheduling under an id that is held replaces it.
 */
export function changesBetween(held, wanted, now) {
  const wantedIds = new Set(wanted.map(({ id }) => id))
  const signatures = new Map(held.map(({ id, signature }) => [id, signature]))

  return {
    toCancel: [...signatures.keys()].filter(
      (id) => !wantedIds.has(id) && !firedWithin(id, DELIVERY_SLACK_MS, now)
    ),
    toSchedule: wanted.filter(({ id, signature }) => signatures.get(id) !== signature),
  }
}

/** A rule's `scheduledIds` once these alerts are scheduled: its share of them, and what just fired. */
export function scheduledIdsOf(rule, alerts, now) {
  return [
    ...rule.scheduledIds.filter((id) => firedWithin(id, REMEMBER_FIRED_MS, now)),
    ...alerts.filter((alert) => alert.rule.id === rule.id).map(({ id }) => id),
  ]
}
