import { dayKey, daysAround } from './solarDay.js'
import { remember } from '../remember.js'
import { roundToMinute } from '../time/units.js'

// In the order that they happen. `phase` is the one that the crossing begins.
const CROSSINGS = [
  { field: 'blueStartAM', side: 'am', kind: 'blue', phase: 'blue' },
  { field: 'goldenStartAM', side: 'am', kind: 'golden', phase: 'golden' },
  { field: 'sunrise', side: 'am', kind: 'sunrise', phase: null },
  { field: 'goldenEndAM', side: 'am', kind: 'goldenEnd', phase: 'day' },
  { field: 'goldenStartPM', side: 'pm', kind: 'golden', phase: 'golden' },
  { field: 'sunset', side: 'pm', kind: 'sunset', phase: null },
  { field: 'goldenEndPM', side: 'pm', kind: 'blue', phase: 'blue' },
  { field: 'blueEndPM', side: 'pm', kind: 'blueEnd', phase: 'night' },
]

function crossingsOf(day) {
  return CROSSINGS.filter(({ field }) => day[field]).map(({ field, side, kind, phase }) => ({
    at: roundToMinute(day[field]),
    date: day.date,
    side,
    kind,
    phase,
  }))
}

/**
 * The crossings of a date and of the days on either side, in order. Each falls on the minute that
 * the clock shows for it, so a countdown reaches zero just as the phase changes.
 */
export const crossingsAround = remember(
  (place, date) => daysAround(place, date).flatMap(crossingsOf),
  dayKey
)
