// Names of days and months come from our own translations: Hermes has only part of Intl, and what
// it has is slow.

import { roundTo } from '../numbers.js'
import { daysBetween, weekdayOf } from '../time/dates.js'
import { MINUTE_MS, roundToMinute } from '../time/units.js'
import { dateAt, wallClock } from '../time/zones.js'

const METRES_PER_MILE = 1609.344
const METRES_PER_FOOT = 0.3048
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw']
const NEAR_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' }

export const twoDigits = (value) => String(value).padStart(2, '0')

/** Rounds up, so that a countdown agrees with the two clock times on either side of it. */
export function hoursAndMinutes(durationMs) {
  const minutes = Math.max(Math.ceil(durationMs / MINUTE_MS), 0)
  return { hours: Math.floor(minutes / 60), minutes: minutes % 60 }
}

/** Writes times, dates and measures the user's way. `t` translates into their language. */
export function createFormat({ t, language, clock24, units }) {
  function clock({ hour, minute }) {
    if (clock24) return `${twoDigits(hour)}:${twoDigits(minute)}`
    return `${hour % 12 || 12}:${twoDigits(minute)}\u00a0${t(hour < 12 ? 'format.am' : 'format.pm')}`
  }

  /** A whole hour on an axis, from 0 to 24. */
  function hourMark(hour) {
    if (clock24) return twoDigits(hour)
    return `${hour % 12 || 12}\u00a0${t(hour % 24 < 12 ? 'format.am' : 'format.pm')}`
  }

  /** Given the date that it is listed under, a time on another day reads "00:04 +1". */
  function time(instant, timezone, listedDate) {
    const wall = wallClock(roundToMinute(instant), timezone)
    const days = listedDate ? daysBetween(listedDate, wall.date) : 0
    if (days === 0) return clock(wall)
    return `${clock(wall)}\u00a0${days > 0 ? '+' : '−'}${Math.abs(days)}`
  }

  /** `style` is one of the patterns under `format.date` in the translations. */
  function date(isoDate, style = 'long') {
    const [year, month, day] = isoDate.split('-').map(Number)
    const length = style.startsWith('short') ? 'short' : 'long'
    return t(`format.date.${style}`, {
      year,
      day: day === 1 ? t('format.firstOfMonth') : day,
      month: t(`format.months.${length}.${month - 1}`),
      weekday: t(`format.weekdays.${length}.${weekdayOf(isoDate) - 1}`),
    })
  }

  /** "today", "tomorrow" or "yesterday" where one fits, and otherwise the date. */
  function day(isoDate, today, style = 'short') {
    const near = NEAR_DAYS[daysBetween(today, isoDate)]
    return near ? t(`format.${near}`) : date(isoDate, style)
  }

  function asOf(fetchedAt, now, timezone) {
    // Rounding up could name a minute that has not come yet.
    const wall = wallClock(fetchedAt, timezone)
    const today = dateAt(now, timezone)
    const key = wall.date === today ? 'format.asOf' : 'format.asOfDay'
    return t(key, { time: clock(wall), day: day(wall.date, today) })
  }

  function duration(durationMs) {
    const { hours, minutes } = hoursAndMinutes(durationMs)
    const hoursText = `${hours}\u00a0${t('format.hourUnit')}`
    const minutesText = `${minutes}\u00a0${t('format.minuteUnit')}`
    if (hours === 0) return minutesText
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`
  }

  function number(value, decimals = 0) {
    const rounded = roundTo(value, decimals)
    const [whole, fraction] = String(Math.abs(rounded)).split('.')
    const grouped = whole.replace(/\B(?=(\d{3})+$)/g, t('format.thousandsMark'))
    const digits = fraction ? `${grouped}${t('format.decimalMark')}${fraction}` : grouped
    return rounded < 0 ? `−${digits}` : digits
  }

  function percent(value) {
    return t('format.percent', { value: number(value) })
  }

  function distance(metres) {
    const [value, unit] =
      units === 'imperial' ? [metres / METRES_PER_MILE, 'mi'] : [metres / 1000, 'km']
    return `${number(value, value < 10 ? 1 : 0)}\u00a0${unit}`
  }

  function height(metres) {
    const [value, unit] = units === 'imperial' ? [metres / METRES_PER_FOOT, 'ft'] : [metres, 'm']
    return `${number(value)}\u00a0${unit}`
  }

  function compassPoint(azimuth) {
    return t(`format.compass.${COMPASS_POINTS[Math.round(azimuth / 45) % 8]}`)
  }

  function bearing(azimuth) {
    return `${Math.round(azimuth) % 360}°\u00a0${compassPoint(azimuth)}`
  }

  return {
    t,
    language,
    clock24,
    clock,
    hourMark,
    time,
    date,
    day,
    asOf,
    duration,
    number,
    percent,
    distance,
    height,
    compassPoint,
    bearing,
  }
}

/** For a date or a day that opens a line: French and Spanish write them in lower case. */
export function capitalise(text) {
  return text.charAt(0).toUpperCase() + text.slice(1)
}
