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
