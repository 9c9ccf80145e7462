import { HIGHEST_RATING } from './entry.js'
import { nearestEvent } from './entrySky.js'
import { missingEventText } from '../text/sunText.js'
import { MINUTE_MS, roundToMinute } from '../time/units.js'
import { wallClock } from '../time/zones.js'

/** The minute that the camera's clock showed. Rounding up could move a photo to the next day. */
export function takenTimeText({ takenAt, place }, format) {
  return format.clock(wallClock(takenAt, place.timezone))
}

/** "4 out of 5 stars" */
export function ratingText(rating, format) {
  return format.t('journal.stars', { rating: format.number(rating, 1), most: HIGHEST_RATING })
}

/** "8 min before sunset" */
export function timingText(entry, format) {
  const event = nearestEvent(entry)
  if (!event.at) return missingEventText(event, format)

  const afterMs = Math.floor(entry.takenAt / MINUTE_MS) * MINUTE_MS - roundToMinute(event.at)
  if (afterMs === 0) return format.t(`journal.timing.at.${event.kind}`)

  const duration = format.duration(Math.abs(afterMs))
  return format.t(`journal.timing.${afterMs < 0 ? 'before' : 'after'}.${event.kind}`, { duration })
}

/** "1,200 photos" */
export function photoCountText(count, format) {
  return format.t('journal.photos', { count, number: format.number(count) })
}
