import { BAND_COLORS } from '../palette.js'
import { glanceSky } from './frame.js'
import { toSeconds } from './rows.js'
import { sunArc } from '../sun/arc.js'
import { sunEvent } from '../sun/sunEvent.js'
import { timeline } from '../sun/timeline.js'
import { visibleEvent } from '../sun/visibleEvent.js'
import { wholeWindows } from '../sun/windows.js'
import { missingEventText, spanText, visibleText } from '../text/sunText.js'

// A point every half hour is smooth at a widget's size.
const ARC_STEPS = 48

const hundredths = (heights) => heights.map((height) => Math.round(height * 100))

function glanceEvent(setting, date, side) {
  const { format } = setting
  const { timezone } = setting.place
  const event = sunEvent(setting, date, side)

  return {
    title: format.t(`sun.short.${event.kind}`),
    time: event.at ? format.time(event.at, timezone, date) : '–',
    note: event.at
      ? visibleText(visibleEvent(setting, date, side), { timezone, date }, format)
      : missingEventText(event, format),
    sky: glanceSky(event.sky, format),
  }
}

/** A date's timeline, arc and times, for the sun tracker and the watch. */
export function glanceDay(setting, date) {
  const { place, format } = setting
  const { from, until, bands } = timeline(place, date)
  const arc = sunArc(setting, date, ARC_STEPS)
  const windows = Object.values(wholeWindows(place, date)).filter(Boolean)

  return {
    from: toSeconds(from),
    until: toSeconds(until),
    bands: bands.map((band) => ({
      from: toSeconds(band.from),
      until: toSeconds(band.until),
      phase: band.phase,
      color: BAND_COLORS[band.phase],
    })),
    sun: hundredths(arc.sun),
    ridge: hundredths(arc.ridge),
    events: ['am', 'pm'].map((side) => glanceEvent(setting, date, side)),
    windows: windows.map((window) => ({
      title: format.t(`sun.phase.${window.phase}`),
      span: spanText(window, { timezone: place.timezone, date }, format),
      color: BAND_COLORS[window.phase],
    })),
  }
}
