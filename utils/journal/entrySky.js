import { scoreLabel } from '../sky/score.js'
import { solarDay } from '../sun/solarDay.js'
import { sunEvent } from '../sun/sunEvent.js'
import { addDays, datesFrom } from '../time/dates.js'

/**
 * The nearer of the day's sunrise and sunset, as a `sunEvent`. The day is the solar one, so a photo
 * of a sunset just after midnight belongs to the evening that it ends.
 */
export function nearestEvent({ place, takenAt, date }, forecast = null) {
  const awayMs = (instant) => (instant ? Math.abs(instant - takenAt) : Infinity)
  const [day] = datesFrom(addDays(date, -1), 3)
    .map((each) => solarDay(place, each))
    .sort((a, b) => awayMs(a.solarNoon) - awayMs(b.solarNoon))

  const side = awayMs(day.sunrise) < awayMs(day.sunset) ? 'am' : 'pm'
  return sunEvent({ place, forecast }, day.date, side)
}

/** What an entry keeps of a forecast: `{ score, hidden }`, or null if it does not reach the day. */
export function skyToKeep(entry, forecast) {
  const { sky } = nearestEvent(entry, forecast)
  return sky && { score: sky.score, hidden: sky.hidden }
}

/** An entry's sky as rings, tags and cards show it. */
export function labelledSky({ sky }) {
  return sky && { ...sky, label: scoreLabel(sky.score) }
}
