import { sightOf, sunEdgeAt } from './track.js'
import { sunPosition } from '../sun/position.js'
import { sunClearance } from '../sun/visibleTimes.js'
import { missingEventText, polarEndText } from '../text/sunText.js'
import { roundToMinute } from '../time/units.js'

function shiftText({ state, at, official }, format) {
  if (!official.at) return format.t(`skyline.withoutOfficial.${state}`)
  const duration = format.duration(Math.abs(roundToMinute(at) - roundToMinute(official.at)))
  return format.t(`skyline.${state}.${official.kind}`, { duration })
}

/** A `label` and a line of `detail`, around the meeting's `time` or, if it has none, some `words`. */
export function meetingText({ place, horizon }, meeting, format) {
  const { t } = format
  const { state, at, official } = meeting
  const label = t(`sun.${official.kind}`)
  const time = format.time(at, place.timezone, official.date)

  switch (state) {
    case 'hills':
    case 'longer':
      return {
        label: t(`skyline.visible.${official.kind}`),
        time,
        detail: shiftText(meeting, format),
      }
    case 'open':
      return { label, time, detail: t('sun.visible.open') }
    case 'official':
      return { label, time, detail: t('skyline.officialOnly') }
    case 'hidden': {
      const degrees = format.number(-sunClearance(place, horizon, at), 1)
      return { label, words: t('sun.visible.hidden'), detail: t('skyline.hidden', { degrees }) }
    }
    case 'unbroken':
      return { label, words: t('skyline.unbroken.title'), detail: t('skyline.unbroken.detail') }
    case 'polar':
      return {
        label,
        words: missingEventText(official, format),
        detail: official.polar ? polarEndText(place, official, format) : t('sun.season.day'),
      }
  }
}

/** The same for any moment along the path. */
export function momentText({ place, horizon }, at, format) {
  const { azimuth, elevation } = sunPosition(place, at)
  return {
    label: format.t(`skyline.sight.${sightOf(sunEdgeAt(place, at), horizon)}`),
    time: format.time(at, place.timezone),
    detail: format.t('sun.position', {
      elevation: format.number(elevation, 1),
      bearing: format.bearing(azimuth),
    }),
  }
}
