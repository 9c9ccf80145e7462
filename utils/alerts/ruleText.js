// The words for a rule and its days that the list, the editor and the notifications share.

import { clockOf, isAtHorizon, PHASES } from './rule.js'
import { clockZone } from './ruleDay.js'
import { HERE_ID, placeName } from '../places/place.js'
import { capitalise } from '../text/format.js'
import { missingEventText } from '../text/sunText.js'
import { MINUTE_MS } from '../time/units.js'
import { dateAt } from '../time/zones.js'

const NAMED_WEEKS = { 1234567: 'everyDay', 12345: 'workDays', 67: 'weekends' }

// Reasons that Today has words for already.
const SHARED_REASONS = {
  behindHills: 'sun.visible.hidden',
  lowCloud: 'sky.hidden.lowCloud',
  fog: 'sky.hidden.fog',
}

/** "Sunset" or "Golden hour" */
export function phaseText(phase, { t }) {
  const { light } = PHASES[phase]
  return t(light ? `sun.phase.${light}` : `sun.${phase}`)
}

/** "30 min before sunset" */
export function ruleSentence({ phase, offsetMin, fromVisible }, format) {
  const relation = offsetMin === 0 ? 'at' : 'before'
  return format.t(`alerts.${relation}.${phase}`, {
    context: fromVisible ? 'visible' : undefined,
    offset: format.duration(offsetMin * MINUTE_MS),
  })
}

/** A Spot's name, or "Here (London)". */
export function placeText(place, { t }) {
  return place.id === HERE_ID ? t('alerts.hereAt', { place: placeName(place) }) : placeName(place)
}

/** "Every day" or "Mon, Wed, Fri" */
export function weekdaysText(weekdays, { t }) {
  const name = NAMED_WEEKS[weekdays.join('')]
  if (name) return t(`alerts.weeks.${name}`)
  return weekdays.map((weekday) => t(`format.weekdays.short.${weekday - 1}`)).join(', ')
}

/** "Alarm, by 07:00" */
export function alarmText({ latestTime }, format) {
  if (!latestTime) return format.t('alerts.alarm.name')
  return format.t('alerts.alarm.by', { time: format.clock(clockOf(latestTime)) })
}

/** "Tomorrow" or "Sat 25 Sep" */
export function dayText({ date }, site, now, format) {
  return capitalise(format.day(date, dateAt(now, clockZone(site))))
}

/** When a day's alert fires: "18:41", or "00:04 +1" after that date's midnight. */
export function firingTimeText({ at, date }, site, format) {
  return format.time(at, clockZone(site), date)
}

/** "Below 75": one of the reasons that `ruleDay` gives, in a few words. */
export function reasonText(reason, { rule, event }, format) {
  if (reason === 'noPhase' && isAtHorizon(rule)) return missingEventText(event, format)
  return format.t(SHARED_REASONS[reason] ?? `alerts.reason.${reason}`, { score: rule.minScore })
}

/** What an alert is for, such as "Sunset 19:11 · Innsbruck", or why an alarm has no sun time. */
export function occasionText(alert, format) {
  const { rule, site, date, startAt, missing } = alert
  if (site.awayZone) return reasonText(missing, alert, format)

  const occasion = missing
    ? reasonText(missing, alert, format)
    : `${phaseText(rule.phase, format)} ${format.time(startAt, site.place.timezone, date)}`
  return `${occasion} · ${placeName(site.place)}`
}
