import { mix } from '../numbers.js'
import { sunPosition, UPPER_EDGE_DEG } from '../sun/position.js'
import { solarDay } from '../sun/solarDay.js'
import { EVENT_OF_SIDE, sunEvent } from '../sun/sunEvent.js'
import { visibleEvent } from '../sun/visibleEvent.js'

const SIDES = ['am', 'pm']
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
  const { startsAt, sunrise, sunset, endsAt, polar } = solarDay(place, date)
  if (polar === 'night') return []

  const from = sunrise ?? startsAt
  const until = sunset ?? endsAt
  return Array.from({ length: ARC_LEGS + 1 }, (_, leg) =>
    sunPosition(place, mix(from, until, leg / ARC_LEGS))
  )
}

/** A date's sunrise or sunset on the skyline, or null if that is no different from the official one. */
export function movedEvent(site, date, side) {
  const { state, at, azimuth } = visibleEvent(site, date, side)
  return at && state !== 'open' ? { kind: EVENT_OF_SIDE[side], at, azimuth } : null
}

/** What the Map draws around a site for a date, and for the moment `at` in it. */
export function sunLines(site, { date, at }, format) {
  function labelled(event) {
    const time = format.time(event.at, site.place.timezone, date)
    const { kind, azimuth } = event
    return { kind, azimuth, text: `${time}\n${format.bearing(azimuth)}` }
  }
  const events = SIDES.map((side) => sunEvent(site, date, side))

  return {
    official: events.filter((event) => event.at).map(labelled),
    visible: SIDES.map((side) => movedEvent(site, date, side)).filter(Boolean),
    sun: sunAt(site.place, at),
    arc: sunArc(site.place, date),
  }
}
