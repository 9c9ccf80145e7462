import { readAlertId } from './alertId.js'
import { clockZone, ruleDay } from './ruleDay.js'
import { addDays, datesFrom, weekdayOf } from '../time/dates.js'
import { dateAt, instantAt } from '../time/zones.js'

export const SCHEDULED_DAYS = 14

function firedDates(rule, now) {
  const fired = rule.scheduledIds.map(readAlertId).filter(({ at }) => at <= now)
  return fired.map(({ date }) => date)
}

/**
 * A rule's next 14 dates: the `days` among them that it is set for, as `ruleDay` gives them, the
 * `firings` among those, and the instant that they reach `until`.
 */
export function ruleOutlook(rule, site, now) {
  const today = dateAt(now, clockZone(site))
  const fired = firedDates(rule, now)

  function isOver({ date, at }) {
    return fired.includes(date) || (at === null ? date < today : at <= now)
  }

  // Yesterday's sunset may still be to come, just after midnight.
  let first = addDays(today, -1)
  while (isOver(ruleDay(rule, site, first))) first = addDays(first, 1)

  const span = datesFrom(first, SCHEDULED_DAYS).map((date) => ruleDay(rule, site, date))
  const days = span.filter((day) => !isOver(day) && rule.weekdays.includes(weekdayOf(day.date)))
  const last = span.at(-1)

  return {
    rule,
    site,
    days,
    firings: days.filter((day) => !day.skipped),
    until: last.at ?? instantAt({ date: last.date, hour: 12 }, clockZone(site)),
  }
}
