// A card is what a shared picture tells: `{ site, event, at, sky, rating }`. `event` is the sunrise
// or sunset that it is about and dated by, and `at` is the moment at which it draws the sun.

import { labelledSky, nearestEvent } from './entrySky.js'
import { solarDay } from '../sun/solarDay.js'
import { sunEvent } from '../sun/sunEvent.js'
import { wholeWindows } from '../sun/windows.js'
import { missingEventText, spanText } from '../text/sunText.js'

export const CARD_PIXELS = {
  story: { width: 1080, height: 1920 },
  square: { width: 1080, height: 1080 },
}

export function cardOfEntry(entry, site) {
  const { takenAt, rating } = entry
  return { site, event: nearestEvent(entry), at: takenAt, sky: labelledSky(entry), rating }
}

export function cardOfDay(site, date, side) {
  const event = sunEvent(site, date, side)
  const at = event.at ?? solarDay(site.place, date).solarNoon
  return { site, event, at, sky: event.sky, rating: null }
}

/** Whichever happen of sunrise, the card's golden hour and sunset, as `{ label, value }`. */
export function cardTimes({ site, event }, format) {
  const { timezone } = site.place
  const { date } = event

  function eventTime(side) {
    const { kind, at } = sunEvent(site, date, side)
    return at && { label: format.t(`sun.short.${kind}`), value: format.time(at, timezone, date) }
  }

  const windows = wholeWindows(site.place, date)
  const golden = event.side === 'am' ? windows.goldenAM : windows.goldenPM
  const goldenTime = golden && {
    label: format.t('sun.phase.golden'),
    value: spanText(golden, { timezone, date }, format),
  }
  return [eventTime('am'), goldenTime, eventTime('pm')].filter(Boolean)
}

/** A place with no name is left out, because its coordinates would give it away. */
export function cardHeading({ site, event }, format) {
  const { name } = site.place
  const occasion = event.at ? format.t(`sun.${event.kind}`) : missingEventText(event, format)

  return {
    occasion: name ? occasion : null,
    title: name ?? occasion,
    date: format.date(event.date, 'dayMonthYear'),
  }
}
