import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { after, beforeEach, test } from 'node:test'

import { sharedFields } from '../../utils/sync/merge.js'
import { anEntry } from '../fixtures/entries.js'
import { openJournal } from '../support/journalClient.mjs'
import { startServer } from '../support/server.mjs'

const ID = anEntry().id

const server = await startServer()
after(server.close)

let journal
beforeEach(async () => {
  journal = await openJournal(server)
})

const notes = async () => (await journal.entries()).map(({ note }) => note)
const idsOf = (...pages) => pages.flatMap(({ entries }) => entries.map(({ id }) => id))

test('an entry comes back as it was sent, without what only its phone needs', async () => {
  await journal.save(ID, anEntry())

  assert.deepEqual(await journal.entries(), [
    { id: ID, deleted: false, ...sharedFields(anEntry()), photo: null },
  ])
})

test('a note keeps every character', async () => {
  const note = `'; drop table entries; -- <b>🌅\0\ud83c`
  await journal.save(ID, { note })

  assert.deepEqual(await notes(), [note])
})

test('the later edit wins even if it arrives first', async () => {
  await journal.save(ID, { note: 'later', updatedAt: 2 })
  await journal.save(ID, { note: 'earlier', updatedAt: 1 })

  assert.deepEqual(await notes(), ['later'])
})

test('the phone whose edit lost is sent the winner', async () => {
  await journal.save(ID, { note: 'first', updatedAt: 2 })
  const { cursor } = await journal.pull()
  await journal.save(ID, { note: 'second', updatedAt: 2 })

  assert.equal((await journal.pull(cursor)).entries[0].note, 'first')
})

test('a tombstone wins over a later edit', async () => {
  await journal.save(ID, { updatedAt: 1 })
  await journal.remove(ID)
  await journal.save(ID, { updatedAt: 2 })

  assert.deepEqual(await journal.entries(), [{ id: ID, deleted: true }])
})

test('a tombstone that overtakes its entry still wins', async () => {
  await journal.remove(ID)
  await journal.save(ID)

  assert.deepEqual(await journal.entries(), [{ id: ID, deleted: true }])
})

test('a pull with nothing new keeps its cursor', async () => {
  await journal.save(ID)
  const { cursor } = await journal.pull()

  assert.deepEqual(await journal.pull(cursor), {
    entries: [],
    cursor,
    hasMore: false,
    isFromStart: false,
  })
})

test('a cursor that the server does not know starts the pull again', async () => {
  await journal.save(ID)
  const page = await journal.pull(randomUUID())

  assert.deepEqual([page.isFromStart, idsOf(page)], [true, [ID]])
})

test('a long journal comes in pages', async () => {
  const ids = Array.from({ length: 201 }, () => randomUUID())
  for (const id of ids) await journal.save(id)
  const first = await journal.pull()
  const second = await journal.pull(first.cursor)

  assert.deepEqual([first.hasMore, second.hasMore], [true, false])
  assert.deepEqual(idsOf(first, second), ids)
})

test('a pull never skips a change that was slow to commit', async (context) => {
  await server.db.query(`
    create function dawdle() returns trigger language plpgsql
      as 'begin perform pg_sleep(0.3); return null; end';
    create trigger dawdle after insert on entry_changes
      for each row when (new.entry_id = '${ID}') execute function dawdle()`)
  context.after(() => server.db.query('drop function dawdle cascade'))

  let isCommitted = false
  const slowSave = journal.save(ID).then(() => (isCommitted = true))
  const pages = [await journal.pull()]
  while (!isCommitted) {
    await journal.save(randomUUID())
    pages.push(await journal.pull(pages.at(-1).cursor))
  }
  await slowSave
  pages.push(await journal.pull(pages.at(-1).cursor))

  assert.ok(idsOf(...pages).includes(ID))
})

test('a note of 500 emoji is accepted', async () => {
  assert.equal((await journal.save(ID, { note: '🌅'.repeat(500) })).status, 204)
})

for (const [name, value] of [
  ['note', 'a'.repeat(501)],
  ['rating', 6],
  ['takenAt', 'yesterday'],
  ['place', { lat: 91 }],
]) {
  test(`a bad ${name} gets a 400 that names it`, async () => {
    const reply = await journal.save(ID, { [name]: value })

    assert.equal(reply.status, 400)
    assert.match((await reply.json()).message, new RegExp(name))
  })
}

test('a body over 16 KB gets a 413', async () => {
  assert.equal((await journal.save(ID, { padding: 'a'.repeat(17000) })).status, 413)
})
