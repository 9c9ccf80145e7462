import { SCHEDULED_DAYS } from './outlook.js'
import { placeIdOf } from './rule.js'
import { dayText, firingTimeText, reasonText } from './ruleText.js'

/** Why a rule has no firing in its 14 dates: the reasons of its days, each given once. */
export function silenceText({ rule, days }, format) {
  const reasons = days.map((day) => reasonText(day.skipped, { ...day, rule }, format))
  return [...new Set(reasons)].join(' · ')
}

export function hasLostItsSpot(rule, sites) {
  return rule.placeId !== null && !sites[rule.placeId]
}

function blockedState(rule, { sites, isAllowed }) {
  if (hasLostItsSpot(rule, sites)) return 'spotGone'
  if (!rule.enabled) return 'off'
  if (!sites[placeIdOf(rule)]) return 'noPlace'
  return isAllowed ? null : 'notAllowed'
}

function firstSkipText({ rule, site, days: [first] }, now, format) {
  if (!first.skipped) return null
  return format.t('alerts.skippedDay', {
    day: dayText(first, site, now, format),
    reason: reasonText(first.skipped, { ...first, rule }, format),
  })
}

/** When a rule next fires or why it won't: `{ text, detail }`, and its `next` alert if it has one. */
export function ruleStatus(rule, { plan, sites, isAllowed, now }, format) {
  const blocked = blockedState(rule, { sites, isAllowed })
  if (blocked) return { text: format.t(`alerts.state.${blocked}`) }

  const outlook = plan.outlooks.find((other) => other.rule.id === rule.id)
  if (outlook.firings.length === 0) {
    return {
      text: format.t('alerts.state.nothingDue', { days: SCHEDULED_DAYS }),
      detail: silenceText(outlook, format),
    }
  }

  const next = plan.alerts.find((alert) => alert.rule.id === rule.id)
  if (!next) return { text: format.t('alerts.state.queued') }

  const { site } = outlook
  return {
    next,
    text: `${dayText(next, site, now, format)}, ${firingTimeText(next, site, format)}`,
    detail: firstSkipText(outlook, now, format),
  }
}
