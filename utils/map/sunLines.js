import { mix } from '../numbers.js'
import { sunPosition, UPPER_EDGE_DEG } from '../sun/position.js'
import { solarDay } from '../sun/solarDay.js'
import { sunEvent } from '../sun/sunEvent.js'
import { visibleEvent } from '../sun/visibleEvent.js'
import { DAY_MS } from '../time/units.js'

const ARC_LEGS = 48
// The instant of sunrise or sunset itself counts as up, whichever way its last digit falls.
const ROUNDING_DEG = 0.01

/** Where the sun is, and whether any of it is above a level horizon. */
export function sunAt(place, instant) {
  const sun = sunPosition(place, instant)
  return { ...sun, isUp: sun.elevation + UPPER_EDGE_DEG > -ROUNDING_DEG }
}

/** The sun's positions from sunrise to sunset, or all the way round under the midnight sun. */
function sunArc(place, date) {
  const { sunrise, solarNoon, sunset, polar } = solarDay(place, date)
  if (polar === 'night') return []

  const from = sunrise ?? solarNoon - DAY_MS / 2
  const until = sunset ?? solarNoon + DAY_MS / 2
  return Array.from({ length: ARC_LEGS + 1 }, (_, leg) =>
    sunPosition(place, mix(from, until, leg / ARC_LEGS))
  )
}

function eventLines(site, date, side, format) {
  const time = (instant) => format.time(instant, site.place.timezone, date)
  const { kind, at, azimuth } = sunEvent(site, date, side)
  const visible = visibleEvent(site, date, side)

  const lines = []
  if (at) {
    const text = `${time(at)}\n${format.bearing(azimuth)}`
    lines.push({ kind, azimuth, text, isOnSkyline: false })
  }
  if (visible.at && visible.state !== 'open') {
    const text = format.t('sun.visible.hills', { time: time(visible.at) })
    lines.push({ kind, azimuth: visible.azimuth, text, isOnSkyline: true })
  }
  return lines
}

/**
 * What the Map draws around a site for a date and a moment `at` in it. Each sunrise and sunset has
 * a line, and a second one where the skyline moves it.
 */
export function sunLines(site, { date, at }, format) {
  return {
    events: ['am', 'pm'].flatMap((side) => eventLines(site, date, side, format)),
    sun: sunAt(site.place, at),
    arc: sunArc(site.place, date),
  }
}
