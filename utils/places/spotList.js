// A row of the Spots list is `{ site, sunset, isTomorrow, awayM }`. `awayM` is null without Here.

import { distanceM } from './geometry.js'
import { isNearby } from './nearby.js'
import { placeName } from './place.js'
import { compareSkies } from '../sky/verdict.js'
import { sunEvent } from '../sun/sunEvent.js'
import { nextOuting } from '../sun/sunNow.js'
import { addDays } from '../time/dates.js'
import { dateAt } from '../time/zones.js'

/** The ways to sort the list. Distance needs a Here to measure from. */
export function spotOrders(here) {
  return here ? ['sky', 'distance', 'name'] : ['sky', 'name']
}

const byDistance = (a, b) => a.awayM - b.awayM
export const bySky = (a, b) => compareSkies(a.sunset.sky, b.sunset.sky) || byDistance(a, b)

function byNameIn(language) {
  const collator = new Intl.Collator(language, { numeric: true })
  return (a, b) => collator.compare(placeName(a.site.place), placeName(b.site.place))
}

function comparisonFor(order, language) {
  if (order === 'name') return byNameIn(language)
  return order === 'distance' ? byDistance : bySky
}

function rowOf(site, here, now) {
  const { place } = site
  const today = dateAt(now, place.timezone)
  const evening = nextOuting(place, now, ['pm'])

  return {
    site,
    // With no evening to come, tomorrow tells whether that is polar day or polar night.
    sunset: sunEvent(site, evening?.date ?? addDays(today, 1), 'pm'),
    isTomorrow: evening !== null && evening.date > today,
    awayM: here && distanceM(here, place),
  }
}

// Dusk ends some minutes apart at nearby Spots, and tomorrow's sky must not compete with tonight's.
function bestNearby(rows, here) {
  const nearby = rows.filter(({ site, sunset }) => sunset.sky && isNearby(here, site.place))
  const tonight = nearby.filter((row) => !row.isTomorrow)
  const [best] = (tonight.length > 0 ? tonight : nearby).sort(bySky)
  return best ?? null
}

/** The Spots' `rows` in one of `spotOrders`, and the row that is `best` near Here, or null. */
export function spotList(sites, { here, now, order, language }) {
  const rows = sites.map((site) => rowOf(site, here, now)).sort(comparisonFor(order, language))
  return { rows, best: here && bestNearby(rows, here) }
}
