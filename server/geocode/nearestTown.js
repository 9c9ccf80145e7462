import { RADIANS_PER_DEGREE } from '@rimlight/utils/numbers.js'

/** Distance between such points orders places truly, at the poles and the date line too. */
export function pointOnSphere({ lat, lon }) {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lon * RADIANS_PER_DEGREE]
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)]
}

/** A list of the one nearest town, however far it is. Empty until places are imported. */
export async function nearestTown(db, position) {
  const { rows } = await db.query(
    `select name, region, country, lat, lon, timezone, kind
     from places join areas on areas.code = places.area
     where town_point is not null
     order by town_point <-> cube($1::float8[])
     limit 1`,
    [pointOnSphere(position)]
  )
  return rows
}
