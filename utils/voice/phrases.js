// The pieces that spoken answers are made of.

import { placeName } from '../places/place.js'
import { joined } from '../text/joined.js'
import { daysBetween } from '../time/dates.js'
import { roundToMinute } from '../time/units.js'
import { dateAt, wallClock } from '../time/zones.js'

// Said of a time before this hour, "tomorrow" would sound a whole day off.
const NIGHT_ENDS_HOUR = 3

// A sentence that ends in Spanish "p.m." would get a second full stop.
export const sentences = (...parts) => joined(parts, ' ').replaceAll('..', '.')

/** A place's name, without the braces that a reader of the glance would take for a slot. */
export function spokenName(place) {
  return placeName(place).replace(/[{}]/g, '')
}

/** "in Innsbruck", "at Seegrube", or "here" rather than a string of coordinates. */
export function where(place, { t }) {
  if (!place.name && !place.isSpot) return t('voice.here')
  return t(place.isSpot ? 'voice.atSpot' : 'voice.inPlace', { place: spokenName(place) })
}

/** A clock time with the article that Spanish needs, which differs for one o'clock. */
export function spokenTime(instant, { timezone }, format) {
  const time = format.time(instant, timezone)
  return format.t(/^0?1:/.test(time) ? 'voice.timeAtOne' : 'voice.time', { time })
}

function dayKey(wall, today) {
  const days = daysBetween(today, wall.date)
  if (days === 0) return 'today'
  if (days > 1) return 'later'
  return wall.hour < NIGHT_ENDS_HOUR ? 'afterMidnight' : 'tomorrow'
}

/** "at 19:11", "tomorrow at 07:04" or "on 16 February at 11:32". */
export function when(instant, { place, now, format }) {
  const wall = wallClock(roundToMinute(instant), place.timezone)
  const day = dayKey(wall, dateAt(now, place.timezone))
  return format.t(`voice.when.${day}`, {
    time: spokenTime(instant, place, format),
    date: day === 'later' && format.date(wall.date, 'dayMonth'),
  })
}
