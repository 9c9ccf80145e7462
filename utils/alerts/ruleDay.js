// What one rule does on one date. Its site may have an `awayZone`: the zone that the phone has
// travelled to since Here was last fixed, where that site's sun and sky mean nothing.

import { clockOf, isAtHorizon, sideOf } from './rule.js'
import { solarDay } from '../sun/solarDay.js'
import { sunEvent } from '../sun/sunEvent.js'
import { visibleEvent } from '../sun/visibleEvent.js'
import { lightWindows } from '../sun/windows.js'
import { addDays } from '../time/dates.js'
import { MINUTE_MS, roundToMinute } from '../time/units.js'
import { instantAt } from '../time/zones.js'

// An evening alarm's latest time before this hour means the night after that evening.
const NIGHT_ENDS_HOUR = 6

/** The clock that a site's alerts keep. */
export const clockZone = (site) => site.awayZone ?? site.place.timezone

const startingAt = (instant) => ({ startAt: roundToMinute(instant), missing: null })
const missingFor = (reason) => ({ startAt: null, missing: reason })

function phaseStart(rule, site, event) {
  if (site.awayZone) return missingFor('away')

  if (rule.fromVisible) {
    const visible = visibleEvent(site, event.date, event.side)
    if (visible.state === 'hidden') return missingFor('behindHills')
    if (visible.at && visible.state !== 'open') return startingAt(visible.at)
  }
  const official = isAtHorizon(rule)
    ? event.at
    : lightWindows(solarDay(site.place, event.date))[rule.phase]?.start
  return official ? startingAt(official) : missingFor('noPhase')
}

function latestInstant(rule, site, date) {
  if (!rule.isAlarm || !rule.latestTime) return null

  const clock = clockOf(rule.latestTime)
  const isPastMidnight = sideOf(rule) === 'pm' && clock.hour < NIGHT_ENDS_HOUR
  return instantAt({ date: isPastMidnight ? addDays(date, 1) : date, ...clock }, clockZone(site))
}

function skyObjection({ minScore }, { at, sky }) {
  if (minScore === null) return null
  if (!at) return 'noScore'
  if (!sky) return 'waiting'
  return sky.hidden ?? (sky.score < minScore ? 'belowScore' : null)
}

/**
 * Gives `{ date, at, startAt, missing, event, skipped }`:
 * - `at` is when it would fire, or null if it has no time that day;
 * - `startAt` is when its phase starts, and `missing` is why if that is null;
 * - `event` is the sunrise or sunset whose sky it goes by;
 * - `skipped` is why it does not fire, or null if it does.
 */
export function ruleDay(rule, site, date) {
  const forecast = site.awayZone ? null : site.forecast
  const event = sunEvent({ place: site.place, forecast }, date, sideOf(rule))
  const { startAt, missing } = phaseStart(rule, site, event)
  const latestAt = latestInstant(rule, site, date)
  const day = { date, startAt, missing, event }

  if (missing) {
    // Someone relies on it to wake up, unless they asked to be woken only for a good sky.
    const isClockAlarm = latestAt !== null && rule.minScore === null
    return { ...day, at: latestAt, skipped: isClockAlarm ? null : missing }
  }
  const sunAt = startAt - rule.offsetMin * MINUTE_MS
  return { ...day, at: Math.min(sunAt, latestAt ?? sunAt), skipped: skyObjection(rule, event) }
}
