import { coordinatesText } from './place.js'
import { joined } from '../text/joined.js'

// Closer than this, a distance would show as 0 or 0.1.
const RIGHT_HERE_M = 150

/** What tells a place from its namesakes: "Peak · Tyrol, Austria". */
export function whereText(place, { t }) {
  const { name, kind, region, country } = place
  if (name === null) return t('search.coordinates')

  const kindName = kind && kind !== 'town' && t(`search.kind.${kind}`, { defaultValue: '' })
  const countryName = country && t(`search.countries.${country}`, { defaultValue: country })
  return joined([kindName, joined([region, countryName], ', ')], ' · ') || coordinatesText(place)
}

/** "4 km · Last cable car 23:30". `awayM` is null when there is no Here to measure from. */
export function spotDetail(spot, awayM, format) {
  if (awayM === null) return spot.note || whereText(spot, format)

  const distance = awayM < RIGHT_HERE_M ? format.t('common.here') : format.distance(awayM)
  return joined([distance, spot.note], ' · ')
}
