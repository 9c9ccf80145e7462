/** @jest-environment ./test/support/serverEnvironment.mjs */

import { randomUUID } from 'node:crypto'

import { createAccountApi } from '../../../services/accountApi'
import { sharedFields } from '../../../utils/sync/merge'
import { DAY_MS, MINUTE_MS } from '../../../utils/time/units'
import { syncPhone } from '../../support/syncPhone'

let server
beforeAll(async () => {
  server = await startServer()
})
afterAll(() => server.close())

async function newAccount() {
  const { token } = await server.signIn(`${randomUUID()}@example.com`)
  return createAccountApi(server.url).withToken(token)
}

async function syncInOrder(...phones) {
  for (const phone of phones) await phone.sync()
}

/** Returns a function that puts the journal's tables back as they are now. */
async function backUp() {
  await server.db.query(`
    create table old_entries as table entries;
    create table old_changes as table entry_changes`)
  return () =>
    server.db.query(`
      delete from entries;
      insert into entries table old_entries;
      insert into entry_changes overriding system value table old_changes;
      select setval('entry_changes_number_seq', max(number)) from old_changes;
      drop table old_entries, old_changes`)
}

let first
let second
let id
beforeEach(async () => {
  const backend = await newAccount()
  first = syncPhone({ ...backend })
  second = syncPhone({ ...backend })
  id = await first.add({ note: 'Red sky', photo: 'pier' })
  await syncInOrder(first, second)
})

test('an entry reaches the second phone whole', () => {
  const { date, photoId, ...sent } = first.journal.get(id)

  expect(second.journal.get(id)).toMatchObject({ ...sharedFields(sent), date, photoId })
  expect(second.photoOf(id)).toBe('pier')
})

test('acceptance check 7: Journal delete, between two real clients and the real server', async () => {
  await first.remove(id)
  expect(first.journal.shown()).toEqual([])

  await syncInOrder(first, second)

  expect(second.journal.all()).toEqual([])
  expect([first.photos.files.size, second.photos.files.size]).toEqual([0, 0])
})

test('the later of two edits wins on both phones', async () => {
  await first.edit(id, { note: 'Earlier' })
  second.time += MINUTE_MS
  await second.edit(id, { note: 'Later' })
  await syncInOrder(second, first, second)

  expect([first.journal.get(id).note, second.journal.get(id).note]).toEqual(['Later', 'Later'])
})

test('an edit from a phone whose clock is a year behind still wins over what it changed', async () => {
  second.time -= 365 * DAY_MS
  await second.edit(id, { note: 'Edited' })
  await syncInOrder(second, first)

  expect(first.journal.get(id).note).toBe('Edited')
})

test('a delete wins over a later edit', async () => {
  await first.remove(id)
  second.time += DAY_MS
  await second.edit(id, { note: 'Too late' })
  await syncInOrder(second, first, second)

  expect([first.journal.all(), second.journal.all()]).toEqual([[], []])
})

test('a later edit of the note does not undo a replaced photo', async () => {
  await first.edit(id, { photo: 'harbour' })
  second.time += MINUTE_MS
  await second.edit(id, { note: 'Edited' })
  await syncInOrder(second, first, second)

  expect([second.photoOf(id), first.journal.get(id).note]).toEqual(['harbour', 'Edited'])
})

test('an edit of the note does not upload the photo again', async () => {
  const upload = jest.spyOn(first.backend, 'uploadPhoto')
  await first.edit(id, { note: 'Edited' })
  await first.sync()

  expect(upload).not.toHaveBeenCalled()
})

test('an entry that the server has lost is uploaded again', async () => {
  await server.db.query('delete from entries')
  const third = syncPhone(first.backend)
  await syncInOrder(second, third)

  expect(third.photoOf(id)).toBe('pier')
})

test('a server restored from a backup gets back the edits and photos made since', async () => {
  const restore = await backUp()
  await first.edit(id, { note: 'Edited', photo: 'harbour' })
  await first.sync()
  await restore()
  await syncInOrder(first, second)

  expect([second.journal.get(id).note, second.photoOf(id)]).toEqual(['Edited', 'harbour'])
})

test('after a restore, a phone misses no change that reuses a number it has passed', async () => {
  const restore = await backUp()
  await first.add()
  await first.sync()
  await restore()
  const addedId = await second.add({ photo: 'dunes' })
  await syncInOrder(second, first)

  expect(first.photoOf(addedId)).toBe('dunes')
})

test('a phone that moves to another account uploads its journal there', async () => {
  first.backend = await newAccount()
  const third = syncPhone(first.backend)
  await syncInOrder(first, third)

  expect(third.photoOf(id)).toBe('pier')
})

test('a pull that met a full disk is made up for afterwards', async () => {
  await first.edit(id, { note: 'Edited' })
  await first.sync()
  second.storage.isFull = true
  await expect(second.sync()).rejects.toThrow('full')
  second.storage.isFull = false
  await second.sync()

  expect(second.journal.get(id).note).toBe('Edited')
})
