import { GLANCE_DAYS } from './placeFile.js'
import { rowsOver } from './rows.js'
import { distanceM } from '../places/geometry.js'
import { isNearby } from '../places/nearby.js'
import { bySky } from '../places/spotList.js'
import { FRESH_FOR_MS, MOST_FORECAST_DAYS } from '../sky/forecast.js'
import { solarDay } from '../sun/solarDay.js'
import { sunEvent } from '../sun/sunEvent.js'
import { lastLight } from '../sun/sunNow.js'
import { addDays, datesFrom } from '../time/dates.js'
import { DAY_MS } from '../time/units.js'
import { dateAt, instantAt } from '../time/zones.js'
import { bestSpotText } from '../voice/skyAnswers.js'

// A Spot on another continent is no answer for tonight, unless there is none nearer.
function spotsToCompare(sites) {
  const spots = sites.filter(({ place }) => place.isSpot)
  const nearby = spots.filter(({ place }) => isNearby(sites[0].place, place))
  return nearby.length > 0 ? nearby : spots
}

// A date's evenings, best first. One takes over if it still has light when a better one has none.
function winnersOn(date, spots, here) {
  const rows = spots
    .map((site) => ({
      site,
      sunset: sunEvent(site, date, 'pm'),
      awayM: distanceM(here, site.place),
    }))
    .filter(({ sunset }) => sunset.sky)
  const winners = []

  for (const row of rows.sort(bySky)) {
    const until = lastLight(solarDay(row.site.place, date))
    if (winners.length === 0 || until > winners.at(-1).until) winners.push({ ...row, until })
  }
  return winners
}

/** The answer rows for "which Spot is best tonight?". They name the one that Spots marks. */
export async function bestSpotRows({ sites, now, format }, pause) {
  if (sites.length === 0) return []

  const { timezone } = sites[0].place
  const today = dateAt(now, timezone)
  const spots = spotsToCompare(sites)
  const winners = []
  for (const date of datesFrom(addDays(today, -1), MOST_FORECAST_DAYS)) {
    winners.push(...winnersOn(date, spots, sites[0].place))
    await pause()
  }

  function answerAt(instant) {
    const winner = winners.find(({ until }) => until > instant)
    const isNear = winner && winner.sunset.date <= dateAt(instant + DAY_MS, timezone)
    if (isNear) return bestSpotText(winner.sunset, { ...winner.site, now: instant, format })
    return format.t(spots.length > 0 ? 'voice.bestSpot.unknown' : 'voice.bestSpot.noSpots')
  }

  const midnights = datesFrom(today, GLANCE_DAYS + 1).map((date) => instantAt({ date }, timezone))
  const changes = winners.flatMap(({ site, sunset, until }) => [
    until,
    site.forecast.fetchedAt + FRESH_FOR_MS,
    instantAt(sunset, site.place.timezone),
  ])
  return rowsOver(
    { from: midnights[0], until: midnights.at(-1) },
    [...midnights, ...changes],
    (instant) => ({ target: null, text: answerAt(instant) })
  )
}
