import * as fc from 'fast-check'

import { createJournal, entryKey } from '../../../utils/journal/createJournal'
import { anEntry, manyEntries, putEntries } from '../../fixtures/entries'
import { memoryStorage } from '../../fixtures/storage'

async function journalWith(entries) {
  const storage = memoryStorage()
  const journal = createJournal(storage)
  await putEntries(journal, entries)
  return { journal, storage }
}

async function reopened(storage) {
  const journal = createJournal(storage)
  await journal.load()
  return journal
}

describe('a journal of 5,000 entries with full notes', () => {
  const entries = manyEntries(5000)

  test('reloads whole, newest first', async () => {
    const { storage } = await journalWith(entries.toReversed())

    expect((await reopened(storage)).shown()).toEqual(entries)
  })

  test('stores no value near the 2 MB that Android can read', async () => {
    const { storage } = await journalWith(entries)
    const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value))

    expect(Math.max(...sizes)).toBeLessThan(2000)
  })

  test('writes only the entry that is saved', async () => {
    const { journal, storage } = await journalWith(entries)
    const multiSet = jest.spyOn(storage, 'multiSet')
    await putEntries(journal, [{ ...entries[7], rating: 5 }])

    expect(multiSet.mock.calls).toEqual([[[[entryKey(entries[7].id), expect.any(String)]]]])
  })
})

test('an entry does not show until it is in storage', async () => {
  const { journal, storage } = await journalWith([])
  let shownWhileWriting
  storage.multiSet = async () => (shownWhileWriting = journal.shown())
  await putEntries(journal, [anEntry()])

  expect(shownWhileWriting).toEqual([])
})

test('two changes made at once both take effect', async () => {
  const { id } = anEntry()
  const { journal } = await journalWith([anEntry()])
  await Promise.all([
    journal.update([id], (entry) => ({ ...entry, rating: 1 })),
    journal.update([id], (entry) => ({ ...entry, note: 'Mist' })),
  ])

  expect(journal.get(id)).toMatchObject({ rating: 1, note: 'Mist' })
})

test('a change made before the journal has loaded sees the stored entry', async () => {
  const { id } = anEntry()
  const { storage } = await journalWith([anEntry({ note: 'Mist' })])
  const journal = createJournal(storage)
  await journal.update([id], (entry) => ({ ...entry, rating: 1 }))

  expect(journal.get(id)).toMatchObject({ rating: 1, note: 'Mist' })
})

test('a tombstone is kept but not shown', async () => {
  const { journal } = await journalWith([anEntry({ deleted: true })])

  expect([journal.all().length, journal.shown().length]).toEqual([1, 0])
})

describe.each([
  ['a damaged record', '{"version":1,"ent'],
  ['a record from a newer Rimlight', '{"version":2,"entry":{"id":"odd"}}'],
])('%s', (_, text) => {
  test('is counted and left alone while the others load', async () => {
    const { storage } = await journalWith([anEntry()])
    storage.values.set(entryKey('odd'), text)
    const journal = await reopened(storage)

    expect(journal.shown()).toEqual([anEntry()])
    expect(journal.state().unreadableCount).toBe(1)
    expect(storage.values.get(entryKey('odd'))).toBe(text)
  })
})

test('however often the disk fills up, what shows is what a restart finds', () => {
  const step = fc.record({
    number: fc.nat(4),
    rating: fc.option(fc.integer({ min: 1, max: 5 })),
    isFull: fc.boolean(),
  })

  return fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      const { journal, storage } = await journalWith([])
      for (const { number, rating, isFull } of steps) {
        const entry = anEntry({ rating }, number)
        storage.isFull = isFull
        await journal.update([entry.id], () => rating && entry).catch(() => {})
      }

      expect((await reopened(storage)).shown()).toEqual(journal.shown())
    })
  )
})
