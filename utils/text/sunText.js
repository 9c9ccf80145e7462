// The words for the sun that Today, the widgets and the alerts share.

import { solarDay } from '../sun/solarDay.js'
import { polarEnd, sunNow } from '../sun/sunNow.js'
import { isGoodLight } from '../sun/timeline.js'

/** "18:31 – 19:30", or whichever end there is. */
export function spanText({ start, end }, { timezone, date }, format) {
  const time = (instant) => format.time(instant, timezone, date)
  if (start && end) return `${time(start)} – ${time(end)}`
  if (start) return format.t('sun.from', { time: time(start) })
  return end ? format.t('sun.until', { time: time(end) }) : format.t('sun.allDay')
}

/** Why a sunrise or sunset has no time. */
export function missingEventText({ polar }, { t }) {
  return t(polar ? `sun.polar.${polar}` : 'sun.alreadyUp')
}

/** "Next sunrise 16 February", for a solar day in polar night or day. */
export function polarEndText(place, day, format) {
  const { event, date } = polarEnd(place, day)
  return format.t(`sun.next.${event}`, { date: format.date(date, 'dayMonth') })
}

/** What the skyline does to an event, in a few words. Null when there is nothing to say. */
export function visibleText(visible, { timezone, date }, format) {
  if (visible.state === 'none') return null
  const time = visible.at && format.time(visible.at, timezone, date)
  return format.t(`sun.visible.${visible.state}`, { time })
}

function headlineDetail({ timezone }, { band, next }, format) {
  if (!isGoodLight(band.phase)) {
    return spanText({ start: next.at, end: next.until }, { timezone, date: next.date }, format)
  }
  if (!band.end) return format.t(`sun.now.${band.phase}`)
  return format.t(`sun.nowUntil.${band.phase}`, { time: format.time(band.end, timezone) })
}

/**
 * What to lead with: a `title` such as "Golden hour in", the `target` that it counts down to, and
 * a line of `detail`. Deep in polar day or night there is nothing to count, and `target` is null.
 */
export function headline(place, now, format) {
  const sun = sunNow(place, now)
  const { phase } = sun.band
  if (sun.next) {
    const title = format.t(`sun.countdown.${sun.next.kind}`)
    return {
      phase,
      kind: sun.next.kind,
      title,
      target: sun.next.at,
      detail: headlineDetail(place, sun, format),
    }
  }
  const day = solarDay(place, sun.date)
  const title = format.t(`sun.polar.${day.polar}`)
  return { phase, kind: null, title, target: null, detail: polarEndText(place, day, format) }
}
