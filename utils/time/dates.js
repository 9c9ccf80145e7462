// A date is 'YYYY-MM-DD' on some place's calendar. It has no zone, so its sums are done in UTC.

import { remember } from '../remember.js'
import { DAY_MS } from './units.js'

// suncalc's model of the earth's rotation holds for these years.
export const FIRST_DATE = '1900-01-01'
export const LAST_DATE = '2149-12-31'

export const utcDateAt = remember(
  (instant) => new Date(instant).toISOString().slice(0, 10),
  (instant) => Math.floor(instant / DAY_MS)
)

export function addDays(date, days) {
  return utcDateAt(Date.parse(date) + days * DAY_MS)
}

export function daysBetween(from, to) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

export function datesFrom(first, count) {
  return Array.from({ length: count }, (_, index) => addDays(first, index))
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date) {
  return new Date(date).getUTCDay() || 7
}

export function isDate(text) {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text) || Number.isNaN(Date.parse(text))) return false
  // Date.parse rolls 30 February over into March.
  return addDays(text, 0) === text && text >= FIRST_DATE && text <= LAST_DATE
}
