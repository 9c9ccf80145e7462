import { alertId } from './alertId.js'
import { ruleOutlook } from './outlook.js'
import { placeIdOf } from './rule.js'
import { addDays } from '../time/dates.js'
import { MINUTE_MS } from '../time/units.js'
import { dateAt, instantAt } from '../time/zones.js'

// iOS keeps only an app's soonest 64 notifications.
export const MOST_SCHEDULED = 60
// With the app open, a new fix comes within this time and the notice is never sent.
const AWAY_NOTICE_DELAY_MS = 2 * MINUTE_MS

// The last noon before the schedule runs out, so that the notice wakes nobody.
function lastNoticeAt(until, now, deviceZone) {
  const lastDate = dateAt(until, deviceZone)
  const noons = [lastDate, addDays(lastDate, -1)].map((date) =>
    instantAt({ date, hour: 12 }, deviceZone)
  )
  return noons.find((noon) => noon > now && noon <= until) ?? until
}

function notice(kind, at, deviceZone) {
  return { id: alertId(kind, { date: dateAt(at, deviceZone), at }), kind, at }
}

function alertsOf({ rule, site, firings }) {
  return firings.map((day) => ({ ...day, id: alertId(rule.id, day), rule, site }))
}

/**
 * What the system should hold. `sites` has Here and the Spots by id, and `awaySince` is when the
 * phone was found in a new zone with no new fix, or null. It gives:
 * - `alerts`, nearest first, and `notices` about the schedule itself: 60 at most between them;
 * - `until`, the instant that the schedule reaches, and `isFull` if the 60 cut it short;
 * - `outlooks`, one for each rule that is on and has a place.
 */
export function planAlerts({ rules, sites, awaySince, deviceZone, now }) {
  const outlooks = rules
    .filter((rule) => rule.enabled && sites[placeIdOf(rule)])
    .map((rule) => ruleOutlook(rule, sites[placeIdOf(rule)], now))
  if (outlooks.length === 0) {
    return { outlooks, alerts: [], notices: [], until: null, isFull: false }
  }

  const notices = []
  const isHoldingBack = awaySince !== null && outlooks.some(({ site }) => site.awayZone)
  if (isHoldingBack && awaySince + AWAY_NOTICE_DELAY_MS > now) {
    notices.push(notice('away', awaySince + AWAY_NOTICE_DELAY_MS, deviceZone))
  }

  const wanted = outlooks.flatMap(alertsOf).sort((a, b) => a.at - b.at)
  // One place is kept for the last notice.
  const alerts = wanted.slice(0, MOST_SCHEDULED - notices.length - 1)
  const isFull = alerts.length < wanted.length
  const ends = outlooks.map((outlook) => outlook.until)
  const until = Math.min(...ends, isFull ? alerts.at(-1).at : Infinity)
  notices.push(notice('runningOut', lastNoticeAt(until, now, deviceZone), deviceZone))

  return { outlooks, alerts, notices, until, isFull }
}
