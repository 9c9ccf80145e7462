import { positionKey } from '@rimlight/utils/places/geometry.js'
import pLimit from 'p-limit'

import { traceHorizon } from './trace.js'

// Few enough that their tiles all fit in the terrain's cache. More would evict each other's.
const TRACES_AT_ONCE = 3

export function createHorizonCache({ db, terrain, now }) {
  const inTurn = pLimit(TRACES_AT_ONCE)

  return {
    /** Null where there is no terrain, which is quick to find again and so is not kept. */
    async at(position) {
      const key = [terrain.id, positionKey(position)]
      const { rows } = await db.query(
        `select elevation_m as "elevationM", elevations_deg as "elevationsDeg"
         from horizons where terrain = $1 and position = $2`,
        key
      )
      if (rows[0]) return rows[0]

      const horizon = await inTurn(() => traceHorizon(terrain, position))
      if (!horizon) return null

      await db.query('insert into horizons values ($1, $2, $3, $4, $5) on conflict do nothing', [
        ...key,
        horizon.elevationM,
        horizon.elevationsDeg,
        new Date(now()),
      ])
      return horizon
    },
  }
}
