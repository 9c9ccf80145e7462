import { daysAround } from './solarDay.js'

/**
 * A solar day's four spells of good light, each `{ phase, side, start, end }`, or null if it does
 * not happen.
 *
 * Where the sun turns back before it leaves a phase, the morning's spell hands over to the
 * evening's at solar noon. Where a phase lasts through the night, that end of the spell is null.
 */
export function lightWindows(day) {
  function morning(phase, start, end) {
    return start || end ? { phase, side: 'am', start, end: end ?? day.solarNoon } : null
  }

  function evening(phase, start, end) {
    return start || end ? { phase, side: 'pm', start: start ?? day.solarNoon, end } : null
  }

  return {
    blueAM: morning('blue', day.blueStartAM, day.goldenStartAM),
    goldenAM: morning('golden', day.goldenStartAM, day.goldenEndAM),
    goldenPM: evening('golden', day.goldenStartPM, day.goldenEndPM),
    bluePM: evening('blue', day.goldenEndPM, day.blueEndPM),
  }
}

/** The same spells for showing: one that lasts through the night has its far end filled in. */
export function wholeWindows(place, date) {
  const [before, own, after] = daysAround(place, date).map(lightWindows)
  const begun = (morning, evening) =>
    morning && { ...morning, start: morning.start ?? evening?.start }
  const ended = (evening, morning) => evening && { ...evening, end: evening.end ?? morning?.end }

  return {
    blueAM: begun(own.blueAM, before.bluePM),
    goldenAM: begun(own.goldenAM, before.goldenPM),
    goldenPM: ended(own.goldenPM, after.goldenAM),
    bluePM: ended(own.bluePM, after.blueAM),
  }
}
