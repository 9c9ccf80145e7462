// A card is what a shared picture tells: `{ site, date, event, at, sky, rating }`. `event` is the
// sunrise or sunset that it is about, and `at` is the moment at which it draws the sun.

import { labelledSky, nearestEvent } from './entrySky.js'
import { solarDay } from '../sun/solarDay.js'
import { sunEvent } from '../sun/sunEvent.js'
import { lightWindows } from '../sun/windows.js'
import { missingEventText, spanText } from '../text/sunText.js'

export const CARD_PIXELS = {
  story: { width: 1080, height: 1920 },
  square: { width: 1080, height: 1080 },
}

export function cardOfEntry(entry, site) {
  const { date, takenAt, rating } = entry
  return { site, date, event: nearestEvent(entry), at: takenAt, sky: labelledSky(entry), rating }
}

export function cardOfDay(site, date, side) {
  const event = sunEvent(site, date, side)
  const at = event.at ?? solarDay(site.place, date).solarNoon
  return { site, date, event, at, sky: event.sky, rating: null }
}

/** Sunrise, the golden hour on the card's side of the day, and sunset, as `{ label, value }`. */
export function cardTimes({ site, event }, format) {
  const { timezone } = site.place
  const { date } = event

  function eventTime(side) {
    const each = sunEvent(site, date, side)
    const value = each.at ? format.time(each.at, timezone, date) : '–'
    return { label: format.t(`sun.short.${each.kind}`), value }
  }

  const windows = lightWindows(solarDay(site.place, date))
  const golden = event.side === 'am' ? windows.goldenAM : windows.goldenPM
  const goldenTime = golden && {
    label: format.t('sun.phase.golden'),
    value: spanText(golden, { timezone, date }, format),
  }
  return [eventTime('am'), goldenTime, eventTime('pm')].filter(Boolean)
}

/** A place with no name is left out, because its coordinates would give it away. */
export function cardHeading(card, format) {
  const { event } = card
  const { name } = card.site.place
  const occasion = event.at ? format.t(`sun.${event.kind}`) : missingEventText(event, format)

  return {
    occasion: name ? occasion : null,
    title: name ?? occasion,
    date: format.date(card.date, 'dayMonthYear'),
  }
}
