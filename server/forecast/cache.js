import { setTimeout as delay } from 'node:timers/promises'

import { roundTo } from '@rimlight/utils/numbers.js'
import { MOST_FORECAST_DAYS } from '@rimlight/utils/sky/forecast.js'
import { DAY_MS, MINUTE_MS } from '@rimlight/utils/time/units.js'
import { dateAt } from '@rimlight/utils/time/zones.js'
import { LRUCache } from 'lru-cache'

import { readForecast, saveForecast } from './saved.js'
import { HttpError } from '../errors.js'

// Half of the hour after which the phone calls a forecast old.
const FRESH_MS = 30 * MINUTE_MS
// How long a request waits for the source when there is an older forecast to give.
const PATIENCE_MS = 1500
// A phone asks from its own yesterday, which can begin three UTC dates ago.
const PAST_DAYS = 3
// At about 40 KB each.
const FORECASTS_IN_MEMORY = 1000

/** A tenth of a degree, about the grid of a global weather model. */
export function cellOf({ lat, lon }) {
  const centre = { lat: roundTo(lat, 1), lon: roundTo(lon, 1) }
  return { ...centre, key: `${centre.lat},${centre.lon}` }
}

const utcDate = (instant) => dateAt(instant, 'UTC')

// A period is whole UTC dates, from the one that holds `first` to the one that holds `last`.
function currentPeriod(now) {
  const today = Math.floor(now / DAY_MS) * DAY_MS
  return {
    key: 'current',
    first: today - PAST_DAYS * DAY_MS,
    last: today + (MOST_FORECAST_DAYS - 1) * DAY_MS,
  }
}

function periodCovering({ from, until }, now) {
  const current = currentPeriod(now)
  if (from >= current.first) return current

  const last = Math.min(until, current.last)
  return { key: `${utcDate(from)}/${utcDate(last)}`, first: from, last }
}

/**
 * Forecasts by grid cell, each `{ fetchedAt, hours }` in epoch milliseconds. They come from memory,
 * else PostgreSQL, else the source. While the source is down or slow, the last good one stands.
 */
export function createForecastCache({ db, weather, now, log }) {
  const held = new LRUCache({ max: FORECASTS_IN_MEMORY })
  const renewals = new Map()

  const isFresh = (forecast) => forecast && now() - forecast.fetchedAt < FRESH_MS

  async function renew(key, cell, period) {
    const saved = await readForecast(db, cell, period)
    if (saved) held.set(key, saved)
    if (isFresh(saved)) return

    const dates = { firstDate: utcDate(period.first), lastDate: utcDate(period.last) }
    const forecast = { fetchedAt: now(), hours: await weather.hours(cell, dates) }
    // A source that has lost its model files still answers, with nothing.
    if (saved && forecast.hours.length === 0) return
    await saveForecast(db, cell, period, forecast)
    held.set(key, forecast)
  }

  function sharedRenewal(key, cell, period) {
    if (!renewals.has(key)) {
      const renewal = renew(key, cell, period)
        .catch((error) => log.warn({ err: error }, 'Could not renew a forecast'))
        .finally(() => renewals.delete(key))
      renewals.set(key, renewal)
    }
    return renewals.get(key)
  }

  async function forecastOf(position, period) {
    const cell = cellOf(position)
    const key = `${cell.key} ${period.key}`
    if (isFresh(held.get(key))) return held.get(key)

    const renewal = sharedRenewal(key, cell, period)
    await Promise.race([renewal, delay(PATIENCE_MS, null, { ref: false })])
    if (!held.has(key)) await renewal
    if (!held.has(key)) throw new HttpError(503, 'No forecast is available right now.')
    return held.get(key)
  }

  return {
    /** The days around now. */
    current: (position) => forecastOf(position, currentPeriod(now())),

    /** One that has whatever the source holds of the span `{ from, until }`, and maybe more. */
    covering: (position, span) => forecastOf(position, periodCovering(span, now())),
  }
}
