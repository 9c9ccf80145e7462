// A message is what the system is handed: `{ id, at, title, body, url, isAlarm }`.

import { isAtHorizon } from './rule.js'
import { clockZone } from './ruleDay.js'
import { occasionText, phaseText } from './ruleText.js'
import { placeName } from '../places/place.js'
import { isOld } from '../sky/forecast.js'
import { visibleEvent } from '../sun/visibleEvent.js'
import { wholeWindows } from '../sun/windows.js'
import { joined } from '../text/joined.js'
import { answerText, scoreText } from '../text/skyText.js'
import { spanText, visibleText } from '../text/sunText.js'
import { zoneTag } from '../time/zones.js'

function officialText({ rule, site: { place }, date, event }, format) {
  const { timezone } = place
  const time = isAtHorizon(rule)
    ? event.at && format.time(event.at, timezone, date)
    : spanText(wholeWindows(place, date)[rule.phase], { timezone, date }, format)
  return time && `${phaseText(rule.phase, format)} ${time}`
}

function skylineText({ rule, site, date, event }, format) {
  const { timezone } = site.place
  const visible = visibleEvent(site, date, event.side)
  if (visible.state === 'open') return null
  if (isAtHorizon(rule) || !visible.at) return visibleText(visible, { timezone, date }, format)

  const time = format.time(visible.at, timezone, date)
  return format.t(`alerts.message.inView.${event.side}`, { time })
}

function skyLine({ rule, site: { place, forecast }, at, event: { sky } }, format) {
  if (!sky) return null

  const verdict = `${scoreText(sky, format)}. ${answerText(sky, format)}`
  if (rule.minScore === null && !isOld(forecast, at)) return `${verdict}.`
  return `${verdict} (${format.asOf(forecast.fetchedAt, at, place.timezone)}).`
}

function sunWords(alert, deviceZone, format) {
  const { rule, site, at, startAt } = alert
  const headline = format.t(at === startAt ? 'alerts.message.now' : 'alerts.message.soon', {
    phase: phaseText(rule.phase, format),
    left: format.duration(startAt - at),
  })
  const times = [
    officialText(alert, format),
    skylineText(alert, format),
    zoneTag(at, site.place.timezone, deviceZone),
  ]
  return {
    title: `${headline} · ${placeName(site.place)}`,
    body: joined([joined(times, ' · '), skyLine(alert, format)], '\n'),
  }
}

function clockAlarmWords(alert, format) {
  const { site, at } = alert
  return {
    title: `${format.t('alerts.alarm.name')} · ${format.time(at, clockZone(site))}`,
    body: site.awayZone ? format.t('alerts.notice.away.body') : occasionText(alert, format),
  }
}

function alertMessage(alert, deviceZone, format) {
  const { id, at, date, rule, site, missing } = alert
  return {
    id,
    at,
    ...(missing ? clockAlarmWords(alert, format) : sunWords(alert, deviceZone, format)),
    url: `rimlight://today?place=${encodeURIComponent(site.place.id)}&date=${date}`,
    isAlarm: rule.isAlarm,
  }
}

function noticeMessage({ id, at, kind }, { t }) {
  return {
    id,
    at,
    title: t(`alerts.notice.${kind}.title`),
    body: t(`alerts.notice.${kind}.body`),
    url: 'rimlight://alerts',
    isAlarm: false,
  }
}

/** A plan's alerts and notices in words, nearest first. */
export function messagesOf({ alerts, notices }, deviceZone, format) {
  return [
    ...alerts.map((alert) => alertMessage(alert, deviceZone, format)),
    ...notices.map((notice) => noticeMessage(notice, format)),
  ].sort((a, b) => a.at - b.at)
}
