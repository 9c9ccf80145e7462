import { roundTo } from '@rimlight/utils/numbers.js'
import { addDays } from '@rimlight/utils/time/dates.js'
import { MINUTE_MS } from '@rimlight/utils/time/units.js'
import { dateAt } from '@rimlight/utils/time/zones.js'

// Half of the hour after which the phone calls a forecast old.
const FRESH_MS = 30 * MINUTE_MS

/** A tenth of a degree, about the grid of a global weather model. */
export function cellOf({ lat, lon }) {
  const centre = { lat: roundTo(lat, 1), lon: roundTo(lon, 1) }
  return { ...centre, key: `${centre.lat},${centre.lon}` }
}

export function createForecastCache({ db, weather, now }) {
  return {
    /** The days around now at a position, as `{ fetchedAt, hours }` in epoch milliseconds. */
    async current(position) {
      const cell = cellOf(position)
      const { rows } = await db.query(
        `select hours, fetched_at from forecasts where cell = $1 and period = 'current'`,
        [cell.key]
      )
      if (rows[0] && now() - rows[0].fetched_at < FRESH_MS) {
        return { fetchedAt: rows[0].fetched_at.getTime(), hours: rows[0].hours }
      }

      const fetchedAt = now()
      const today = dateAt(fetchedAt, 'UTC')
      const hours = await weather.hours(cell, {
        firstDate: addDays(today, -3),
        lastDate: addDays(today, 15),
      })
      await db.query(
        `insert into forecasts values ($1, 'current', $2, $3)
         on conflict (cell, period) do update set hours = $2, fetched_at = $3`,
        [cell.key, JSON.stringify(hours), new Date(fetchedAt)]
      )
      return { fetchedAt, hours }
    },
  }
}
