import { DateTime, FixedOffsetZone, IANAZone } from 'luxon'
import QuickLRU from 'quick-lru'

import { addDays, utcDateAt } from './dates.js'
import { DAY_MS, MINUTE_MS } from './units.js'

// Zones that an older phone does not know, each with one that keeps the same clock.
const OLDER_NAMES = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
}

// Enough for the map's slider to cross a year and come back.
const REMEMBERED_DAYS = 800

// Asking Intl for an offset is slow on Hermes, and the answer changes only twice a year.
class RememberingZone extends IANAZone {
  offsetsByDay = new QuickLRU({ maxSize: REMEMBERED_DAYS })

  offsetOnDay(day) {
    if (!this.offsetsByDay.has(day)) this.offsetsByDay.set(day, super.offset(day * DAY_MS))
    return this.offsetsByDay.get(day)
  }

  offset(instant) {
    const day = Math.floor(instant / DAY_MS)
    const offset = this.offsetOnDay(day)
    return offset === this.offsetOnDay(day + 1) ? offset : super.offset(instant)
  }
}

const zones = new Map()

function zoneNamed(timezone) {
  if (!zones.has(timezone)) {
    const knownName = IANAZone.isValidZone(timezone) ? timezone : OLDER_NAMES[timezone]
    zones.set(timezone, new RememberingZone(knownName))
  }
  return zones.get(timezone)
}

export function isKnownZone(timezone) {
  return zoneNamed(timezone).isValid
}

export function offsetMinutes(instant, timezone) {
  return zoneNamed(timezone).offset(instant)
}

/** What the calendar and the clock on the wall show: `{ date, hour, minute }`. */
export function wallClock(instant, timezone) {
  const wall = new Date(instant + offsetMinutes(instant, timezone) * MINUTE_MS)
  return {
    date: utcDateAt(wall.getTime()),
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
  }
}

export function dateAt(instant, timezone) {
  return wallClock(instant, timezone).date
}

/** The reverse of `wallClock`. A time that a clock change skips moves forward with the clocks. */
export function instantAt({ date, hour = 0, minute = 0 }, timezone) {
  const [year, month, day] = date.split('-').map(Number)
  const zone = zoneNamed(timezone)
  return DateTime.fromObject({ year, month, day, hour, minute }, { zone }).toMillis()
}

/** From midnight to midnight, which is 23 or 25 hours when the clocks change. */
export function clockDay(date, timezone) {
  return {
    from: instantAt({ date }, timezone),
    until: instantAt({ date: addDays(date, 1) }, timezone),
  }
}

/** "UTC+5:45" where the place's clock differs from the phone's, and null where they agree. */
export function zoneTag(instant, timezone, deviceZone) {
  const offset = offsetMinutes(instant, timezone)
  if (offset === offsetMinutes(instant, deviceZone)) return null
  return FixedOffsetZone.instance(offset).name.replace('-', '−')
}
