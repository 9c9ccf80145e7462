// A `key` is `{ accountId, id }`. No query here finds an entry without its account.

import { signedOutError } from '../auth/sessions.js'
import { inTransaction } from '../database.js'

// Even a write that loses a conflict counts as a change, so its phone pulls the version that won.
function recordChange(client, key) {
  return client.query(
    `with change as (
       insert into entry_changes (account_id, entry_id)
       select account_id, id from entries where account_id = $1 and id = $2
       returning number
     )
     update entries set last_change = number from change where account_id = $1 and id = $2`,
    [key.accountId, key.id]
  )
}

// An account's writes take turns, so its changes commit in the order of their numbers. Otherwise a
// pull could pass a number whose write was still to commit, and never see it.
function changeEntry(db, key, write) {
  return inTransaction(db, async (client) => {
    const account = await client.query('select from accounts where id = $1 for no key update', [
      key.accountId,
    ])
    if (account.rowCount === 0) throw signedOutError()

    const result = await write(client)
    await recordChange(client, key)
    return result
  })
}

/** The later `updatedAt` wins, the first to arrive wins a tie, and a tombstone stays one. */
export function saveEntry(db, key, { updatedAt, ...fields }) {
  return changeEntry(db, key, (client) =>
    client.query(
      `insert into entries as held (account_id, id, fields, updated_at) values ($1, $2, $3, $4)
       on conflict (account_id, id) do update set fields = $3, updated_at = $4
       where held.fields is not null and held.updated_at < $4`,
      [key.accountId, key.id, JSON.stringify(fields), updatedAt]
    )
  )
}

/** Leaves a tombstone, even for an unknown id, whose upload may still be on its way. */
export function deleteEntry(db, key) {
  return changeEntry(db, key, (client) =>
    client.query(
      `insert into entries (account_id, id) values ($1, $2)
       on conflict (account_id, id) do update set
         fields = null, updated_at = null, photo_id = null, photo_updated_at = null, photo_file = null`,
      [key.accountId, key.id]
    )
  )
}

/** `{ isDeleted, photoId, updatedAt, file }`, or null if there is no such entry. */
export async function photoOf(db, key) {
  const { rows } = await db.query(
    `select fields is null as "isDeleted", photo_id as "photoId",
       photo_updated_at::float8 as "updatedAt", photo_file as file
     from entries where account_id = $1 and id = $2`,
    [key.accountId, key.id]
  )
  return rows[0] ?? null
}

/**
 * Makes `file` the entry's photo unless it has a later one, and gives the file that is left over.
 * A photo has its own stamp, so a phone that only edits the note never brings back an older photo.
 */
export function attachPhoto(db, key, { photoId, updatedAt, file }) {
  return changeEntry(db, key, async (client) => {
    const held = await photoOf(client, key)
    if (held.isDeleted || (held.file && held.updatedAt >= updatedAt)) return file

    await client.query(
      `update entries set photo_id = $3, photo_updated_at = $4, photo_file = $5
       where account_id = $1 and id = $2`,
      [key.accountId, key.id, photoId, updatedAt, file]
    )
    return held.file
  })
}
