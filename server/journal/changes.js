// About 200 KB with full notes, which a poor connection carries within the phone's 10 s.
const ENTRIES_A_PAGE = 200

async function changeNumberAt(db, accountId, cursor) {
  const { rows } = await db.query(
    'select number from entry_changes where account_id = $1 and cursor = $2',
    [accountId, cursor]
  )
  return rows[0]?.number ?? null
}

function entryOf({ id, fields, updatedAt, photoId, photoUpdatedAt }) {
  if (!fields) return { id, deleted: true }
  const photo = photoId && { id: photoId, updatedAt: photoUpdatedAt }
  return { id, deleted: false, ...fields, updatedAt, photo }
}

/** A page of what changed after a cursor. With none, or an unknown one, it starts from the first. */
export async function changesSince(db, accountId, cursor) {
  const since = await changeNumberAt(db, accountId, cursor)
  const { rows } = await db.query(
    `select id, fields, updated_at::float8 as "updatedAt",
       photo_id as "photoId", photo_updated_at::float8 as "photoUpdatedAt",
       (select cursor from entry_changes where number = last_change)
     from entries where account_id = $1 and last_change > $2
     order by last_change limit $3`,
    [accountId, since ?? 0, ENTRIES_A_PAGE]
  )

  const isFromStart = since === null
  return {
    entries: rows.map(entryOf),
    cursor: rows.at(-1)?.cursor ?? (isFromStart ? null : cursor),
    hasMore: rows.length === ENTRIES_A_PAGE,
    isFromStart,
  }
}
