import { GLANCE_DAYS } from './placeFile.js'
import { rowsOver } from './rows.js'
import { isNearby } from '../places/nearby.js'
import { FRESH_FOR_MS, MOST_FORECAST_DAYS } from '../sky/forecast.js'
import { compareSkies } from '../sky/verdict.js'
import { sunEvent } from '../sun/sunEvent.js'
import { addDays, datesFrom } from '../time/dates.js'
import { DAY_MS, roundToMinute } from '../time/units.js'
import { dateAt, instantAt } from '../time/zones.js'
import { bestSpotText } from '../voice/skyAnswers.js'

// A Spot on another continent is no answer for tonight, unless there is none nearer.
function spotsToCompare(sites) {
  const spots = sites.filter(({ place }) => place.isSpot)
  const nearby = spots.filter(({ place }) => isNearby(sites[0].place, place))
  return nearby.length > 0 ? nearby : spots
}

function bestOn(date, spots) {
  const [best] = spots
    .map((site) => ({ site, evening: sunEvent(site, date, 'pm') }))
    .sort((a, b) => compareSkies(a.evening.sky, b.evening.sky))
  return best?.evening.sky ? { ...best, until: roundToMinute(best.evening.at) } : null
}

/** The answer rows for "which Spot is best tonight?". Each winner stands until its own sunset. */
export async function bestSpotRows({ sites, now, format }, pause) {
  if (sites.length === 0) return []

  const { timezone } = sites[0].place
  const today = dateAt(now, timezone)
  const spots = spotsToCompare(sites)
  const winners = []
  for (const date of datesFrom(addDays(today, -1), MOST_FORECAST_DAYS)) {
    const best = bestOn(date, spots)
    if (best) winners.push(best)
    await pause()
  }

  function answerAt(instant) {
    const winner = winners.find(({ until }) => until > instant)
    const isNear = winner && winner.evening.date <= dateAt(instant + DAY_MS, timezone)
    if (isNear) return bestSpotText(winner.evening, { ...winner.site, now: instant, format })
    return format.t(spots.length > 0 ? 'voice.bestSpot.unknown' : 'voice.bestSpot.noSpots')
  }

  const midnights = datesFrom(today, GLANCE_DAYS + 1).map((date) => instantAt({ date }, timezone))
  const changes = winners.flatMap(({ site, evening, until }) => [
    until,
    site.forecast.fetchedAt + FRESH_FOR_MS,
    instantAt(evening, site.place.timezone),
  ])
  return rowsOver(
    { from: midnights[0], until: midnights.at(-1) },
    [...midnights, ...changes],
    (instant) => ({ target: null, text: answerAt(instant) })
  )
}
