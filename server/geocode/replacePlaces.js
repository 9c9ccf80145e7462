import { areaOf } from './areas.js'
import { isWholeTown, kindOf } from './kinds.js'
import { pointOnSphere } from './nearestTown.js'
import { searchKey } from './searchKey.js'
import { inTransaction } from '../database.js'

const PLACES_IN_BATCH = 2000

// People leave these out: "Rainier" for Mount Rainier.
const GENERIC_START = /^(mount|monte?|lake|lac|lago|loch|isle|ile|isla|playa) ((of|de|di|du) )?/

// A peak has no population, but a famous one has names in many languages. With 50 of them it ranks
// beside a town of 125,000.
function fameOf({ population }, kind, nameCount) {
  const people = kind === 'town' ? population : Math.max(population, nameCount ** 3)
  return Math.log10(Math.max(people, 1))
}

function rowOf(place) {
  const { id, name, area, lat, lon, timezone, featureCode } = place
  const kind = kindOf(featureCode)
  const mainKey = searchKey(name)
  const shortKey = kind === 'town' ? mainKey : mainKey.replace(GENERIC_START, '')
  const keys = [...new Set([mainKey, shortKey, ...place.otherNames.map(searchKey)])].filter(Boolean)
  const fame = fameOf(place, kind, keys.length)
  const point = isWholeTown(featureCode) ? pointOnSphere(place) : null
  return { id, name, kind, area, lat, lon, timezone, fame, point, keys, main: [mainKey, shortKey] }
}

async function* batchesOfRows(places) {
  let batch = []
  for await (const place of places) {
    batch.push(rowOf(place))
    if (batch.length === PLACES_IN_BATCH) {
      yield batch
      batch = []
    }
  }
  yield batch
}

// A place that two files both hold goes in once.
function insertPlaces(client, rows) {
  return client.query(
    `with batch as (
       select distinct on (id) * from json_to_recordset($1) as batch (
         id int, name text, kind text, area text, lat float8, lon float8, timezone text,
         fame real, point float8[], keys text[], main text[])
     ), added as (
       insert into places (id, name, kind, area, lat, lon, timezone, fame, town_point)
       select id, name, kind, area, lat, lon, timezone, fame, cube(point) from batch
       on conflict do nothing
       returning id
     )
     insert into place_names (key, place_id, is_main, area, tier)
     select key, id, key = any(main), area, floor(fame)
     from batch join added using (id), unnest(keys) as key`,
    [JSON.stringify(rows)]
  )
}

async function insertAreas(client, regionNames) {
  const { rows } = await client.query('select distinct area from places')
  await client.query(
    `insert into areas (code, region, country, terms)
     select code, region, country, array_to_tsvector(terms)
     from json_to_recordset($1) as area (code text, region text, country text, terms text[])`,
    [JSON.stringify(rows.map(({ area }) => areaOf(area, regionNames)))]
  )
}

/**
 * Swaps all the places for those that `readPlaces` gives, and returns how many there are. Searches
 * see the old ones until it is done, and a failure changes nothing.
 */
export async function replacePlaces(db, { places, regionNames }) {
  const count = await inTransaction(db, async (client) => {
    await client.query('lock table places in exclusive mode')
    await client.query('delete from place_names; delete from places; delete from areas')
    for await (const rows of batchesOfRows(places)) await insertPlaces(client, rows)
    await insertAreas(client, regionNames)

    const { rows } = await client.query('select count(*)::int from places')
    if (rows[0].count === 0)
      throw new Error("Found no places to import. Use GeoNames' own file, unzipped.")
    return rows[0].count
  })
  await db.query('vacuum analyze places, place_names, areas')
  return count
}
