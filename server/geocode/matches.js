// Each look-up takes a reading of what was typed: a `name`, and `areas`, the codes of the areas
// that it must lie in, or null for anywhere.

import { oneSlipFrom } from './typos.js'

// The whole part of log10 of the largest population.
const TOP_TIER = 8
// A few names from each tier of fame cost the same to read however many places there are.
const NAMES_PER_TIER = 40
const MOST_CANDIDATES = 100
const LAST_CHARACTER = '\u{10FFFF}'

const DETAILS = `id, key, is_main as "isMain", fame, name, region, country, lat, lon, timezone, kind`
const IN_AREAS = '($1::text[] is null or area in (select unnest($1)))'
const JOINS = 'join places on places.id = place_id join areas on areas.code = places.area'

/** The areas that have a term beginning with each of the words. */
export async function areasCalled(db, words) {
  const { rows } = await db.query('select code from areas where terms @@ $1::tsquery', [
    words.map((word) => `${word}:*`).join(' & '),
  ])
  return rows.map(({ code }) => code)
}

export async function namesBeginning(db, { name, areas }) {
  // With an area typed after it, the name's last word is complete.
  const lastKey = areas ? `${name} ${LAST_CHARACTER}` : name + LAST_CHARACTER
  const { rows } = await db.query(
    `select ${DETAILS} from (
       select names.* from generate_series(0, ${TOP_TIER}) as wanted, lateral (
         select * from place_names
         where tier = wanted and key between $2 and $3 and ${IN_AREAS}
         order by key limit ${NAMES_PER_TIER}
       ) as names
       order by key = $2 desc, tier + is_main::int desc limit ${MOST_CANDIDATES}
     ) as candidates ${JOINS}`,
    [areas, name, lastKey]
  )
  return rows.map((row) => ({ ...row, match: row.key === name ? 'exact' : 'start' }))
}

export async function namesMistyped(db, { name, areas }) {
  const { rows } = await db.query(
    `select ${DETAILS} from (
       select names.* from unnest($2::text[]) as spelling, lateral (
         select * from place_names
         where key = spelling and ${IN_AREAS}
         order by is_main desc, tier desc limit ${MOST_CANDIDATES}
       ) as names
       order by tier desc limit ${MOST_CANDIDATES}
     ) as candidates ${JOINS}`,
    [areas, oneSlipFrom(name)]
  )
  return rows.map((row) => ({ ...row, match: 'typo' }))
}
