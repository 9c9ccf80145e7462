import { solarDay } from '../sun/solarDay.js'
import { sunEvent } from '../sun/sunEvent.js'
import { visibleEvent } from '../sun/visibleEvent.js'

/**
 * The moment that shows best how a date's sunrise ('am') or sunset ('pm') meets the skyline, as
 * `{ state, at, official }`. The states are those of `visibleEvent`, with 'none' told apart:
 * - 'official': no horizon is known
 * - 'polar': the sun neither crosses the level nor meets the skyline
 * - 'unbroken': the sun dips under the level, but stays in view from this height
 */
export function skylineMeeting(site, date, side) {
  const official = sunEvent(site, date, side)
  const visible = visibleEvent(site, date, side)
  const { startsAt, solarNoon, endsAt } = solarDay(site.place, date)
  const solarMidnight = side === 'am' ? startsAt : endsAt
  const meeting = (state, at) => ({ state, at, official })

  if (visible.state === 'open') return meeting('open', official.at)
  if (visible.state === 'hidden') return meeting('hidden', solarNoon)
  if (visible.at) return meeting(visible.state, visible.at)
  if (!official.at) return meeting('polar', official.polar === 'night' ? solarNoon : solarMidnight)
  return site.horizon ? meeting('unbroken', solarMidnight) : meeting('official', official.at)
}
