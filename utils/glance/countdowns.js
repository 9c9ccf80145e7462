import { eventLine, glanceSky } from './frame.js'
import { toSeconds } from './rows.js'
import { crossingsAround } from '../sun/crossings.js'
import { sunEvent } from '../sun/sunEvent.js'
import { DAY_MS, HOUR_MS } from '../time/units.js'
import { spokenTime, where } from '../voice/phrases.js'

// Time to pack a bag and get there.
const AUTOMATIC_LEAD_MS = HOUR_MS

function countdownRow({ from, start, end }, setting) {
  const { place, format } = setting
  // A golden hour that lasts all day is known by its sunset, like any evening's.
  const side = start.side === 'am' && end.side === 'am' ? 'am' : 'pm'
  const event = sunEvent(setting, start.date, side)

  return {
    from: toSeconds(from),
    until: toSeconds(end.at),
    start: toSeconds(start.at),
    autoFrom: side === 'pm' ? toSeconds(Math.max(start.at - AUTOMATIC_LEAD_MS, from)) : null,
    beforeTitle: format.t('sun.countdown.golden'),
    duringTitle: format.t('sun.countdown.goldenEnd'),
    startLine: format.t('glance.starts', { time: format.time(start.at, place.timezone) }),
    endLine: format.t('glance.ends', { time: format.time(end.at, place.timezone) }),
    eventLine: eventLine(event, setting),
    sky: glanceSky(event.sky, format),
    started: format.t('voice.golden.counting', {
      where: where(place, format),
      start: spokenTime(start.at, place, format),
      end: spokenTime(end.at, place, format),
    }),
  }
}

/** A row for each golden hour that starts in a date's solar day. */
export function countdownsOf(setting, date) {
  const changes = crossingsAround(setting.place, date).filter((crossing) => crossing.phase)
  const goldenHours = changes
    .map((start, index) => ({ start, end: changes[index + 1] }))
    .filter(({ start, end }) => start.phase === 'golden' && end)

  return goldenHours
    .map((hour, index) => ({
      ...hour,
      from: goldenHours[index - 1]?.end.at ?? hour.start.at - DAY_MS,
    }))
    .filter(({ start }) => start.date === date)
    .map((hour) => countdownRow(hour, setting))
}
