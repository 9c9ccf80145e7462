import assert from 'node:assert/strict'
import { after, beforeEach, test } from 'node:test'

import { anEntry } from '../fixtures/entries.js'
import { markedJpeg } from '../fixtures/jpeg.js'
import { openJournal } from '../support/journalClient.mjs'
import { startServer } from '../support/server.mjs'

const ID = anEntry().id

const server = await startServer()
after(server.close)

let owner
let stranger
beforeEach(async () => {
  owner = await openJournal(server)
  stranger = await openJournal(server)
  await owner.save(ID, { note: 'mine', updatedAt: 1 })
  await owner.upload(ID, markedJpeg('mine'), { updatedAt: 1 })
})

async function assertOwnerHasEverything() {
  const [{ note }] = await owner.entries()
  assert.deepEqual([note, await owner.photoMark(ID)], ['mine', 'mine'])
}

test("another account cannot read an entry, even with its owner's cursor", async () => {
  const { cursor } = await owner.pull()
  await owner.save(ID, { updatedAt: 2 })

  assert.deepEqual((await stranger.pull(cursor)).entries, [])
})

test('another account cannot read a photo, even after taking its id', async () => {
  await stranger.save(ID)

  assert.equal(await stranger.photoMark(ID), null)
})

test('another account cannot overwrite an entry or its photo', async () => {
  await stranger.save(ID, { note: 'theirs', updatedAt: 2 })
  await stranger.upload(ID, markedJpeg('theirs'), { updatedAt: 2 })

  await assertOwnerHasEverything()
})

test('another account cannot delete an entry or its photo', async () => {
  await stranger.remove(ID)
  await stranger.send('DELETE', '/account')

  await assertOwnerHasEverything()
})

test('every route of the journal and the account needs a token', async () => {
  const replies = await Promise.all([
    server.send('GET', '/journal'),
    server.send('PUT', `/journal/${ID}`, {}),
    server.send('DELETE', `/journal/${ID}`),
    server.send('GET', `/journal/${ID}/photo`),
    server.send('PUT', `/journal/${ID}/photo`, markedJpeg('')),
    server.send('DELETE', '/auth/session'),
    server.send('DELETE', '/account'),
  ])

  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([401]))
})

test('deleting an account leaves none of its rows or files', async () => {
  await owner.send('DELETE', '/account')
  const { rowCount } = await server.db.query(
    `select from accounts where id = $1
     union all select from sessions where account_id = $1
     union all select from entries where account_id = $1
     union all select from entry_changes where account_id = $1`,
    [owner.userId]
  )

  assert.deepEqual([rowCount, await owner.fileCount()], [0, 0])
})
