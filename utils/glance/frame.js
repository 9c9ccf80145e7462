import { skyColor } from '../palette.js'
import { toSeconds } from './rows.js'
import { placeName } from '../places/place.js'
import { isOld } from '../sky/forecast.js'
import { skyGradient } from '../sky/gradient.js'
import { sunEvent } from '../sun/sunEvent.js'
import { nextOuting } from '../sun/sunNow.js'
import { joined } from '../text/joined.js'
import { answerText, outingText, spokenScoreText } from '../text/skyText.js'
import { headline, missingEventText } from '../text/sunText.js'
import { HOUR_MS } from '../time/units.js'
import { dateAt, zoneTag } from '../time/zones.js'

// A frame can last for hours, so it takes the sky of a height that is typical of its phase.
const GRADIENTS = {
  night: skyGradient(-14),
  blue: skyGradient(-5),
  golden: skyGradient(2),
  day: skyGradient(20),
}

// For this long before golden hour, the daytime sky already turns warm.
export const WARMING_MS = HOUR_MS
const WARMING_GRADIENT = skyGradient(12)

export function glanceSky(sky, { t }) {
  if (!sky) return null
  return {
    score: sky.score,
    label: t(`sky.label.${sky.label}`),
    color: skyColor(sky),
    hidden: sky.hidden,
  }
}

/** "Sunset 19:11", with the zone's tag where the phone is on another clock. */
export function eventLine(event, { place, format, deviceZone }) {
  if (!event.at) return missingEventText(event, format)

  const time = format.time(event.at, place.timezone, event.date)
  const tag = zoneTag(event.at, place.timezone, deviceZone)
  return joined([format.t(`sun.short.${event.kind}`), time, tag], ' ')
}

function verdictOf({ at, sky }, format) {
  if (sky) return answerText(sky, format)
  return format.t(at ? 'sky.notYet' : 'glance.noScore')
}

/** What a widget shows at `now`. It is made from the same parts as Today. */
export function frameAt(setting) {
  const { place, forecast, now, format } = setting
  const today = dateAt(now, place.timezone)
  const { phase, kind, title, target, detail } = headline(place, now, format)
  const { date, side } = nextOuting(place, now) ?? { date: today, side: 'pm' }
  const event = sunEvent(setting, date, side)
  const shortTitle = format.t(kind ? `glance.short.${kind}` : `sun.season.${event.polar}`)
  const isWarming = phase === 'day' && target && target - now <= WARMING_MS

  const frame = {
    phase,
    title,
    target: toSeconds(target),
    shortTitle,
    nextLine: target ? `${shortTitle} ${format.time(target, place.timezone)}` : shortTitle,
    detail,
    eventLine: eventLine(event, setting),
    outing: outingText(event, today, format),
    sky: glanceSky(event.sky, format),
    verdict: verdictOf(event, format),
    asOf:
      event.sky && isOld(forecast, now)
        ? format.asOf(forecast.fetchedAt, now, place.timezone)
        : null,
    gradient: isWarming ? WARMING_GRADIENT : GRADIENTS[phase],
  }
  const score = event.sky && spokenScoreText(event.sky, format)
  const words = [
    placeName(place),
    frame.nextLine,
    frame.eventLine,
    score,
    frame.verdict,
    frame.asOf,
  ]
  return { ...frame, summary: joined([...new Set(words)], '. ') }
}
