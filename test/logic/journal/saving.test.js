import AsyncStorage from '@react-native-async-storage/async-storage'

import { addEntry, deleteEntry, editEntry } from '../../../jobs/entries'
import { tendJournal, watchJournal } from '../../../jobs/journal'
import { journal } from '../../../stores/journal'
import { createJournal, entryKey } from '../../../utils/journal/createJournal'
import { draftOf, editsBetween } from '../../../utils/journal/draft'
import { DAY_MS } from '../../../utils/time/units'
import { fakePhotos } from '../../fakes/photos'
import { anEntry, putEntries } from '../../fixtures/entries'
import { PARIS } from '../../fixtures/places'
import { FAIR_40, steadyHours } from '../../fixtures/skies'

const ENTRY = anEntry()
const WITH_NEW_PHOTO = { ...draftOf(ENTRY), photoUri: 'file:///cache/new.jpg' }

async function phoneWith(entry) {
  const photos = fakePhotos()
  await photos.keep(entry.photoId, 'file:///cache/old.jpg')
  await putEntries(journal, [entry])
  return { photos }
}

describe.each([
  ['adding an entry', (phone) => addEntry(phone, WITH_NEW_PHOTO)],
  ['replacing a photo', (phone) => editEntry(phone, ENTRY.id, WITH_NEW_PHOTO)],
])('%s', (_, save) => {
  test.each([
    ['photo', (phone) => (phone.photos.isFull = true)],
    ['entry', () => AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk is full'))],
  ])('changes nothing when the disk has no room for the %s', async (_, fillDisk) => {
    const phone = await phoneWith(ENTRY)
    fillDisk(phone)
    await expect(save(phone)).rejects.toThrow()
    await journal.reload()

    expect(journal.shown()).toEqual([ENTRY])
    expect(await phone.photos.list()).toEqual([ENTRY.localPhotoUri])
  })

  test('leaves every entry with its photo, at whichever step the app is killed', async () => {
    const { photos } = await phoneWith(ENTRY)
    const afterRestarts = []

    async function restart() {
      const found = createJournal(AsyncStorage)
      await found.load()
      const hasPhotos = found.all().every((entry) => photos.files.has(entry.localPhotoUri))
      afterRestarts.push(hasPhotos && found.get(ENTRY.id) ? 'whole' : 'damaged')
    }

    const restartingAround =
      (step) =>
      async (...values) => {
        await restart()
        return step(...values).finally(restart)
      }
    const steps = { keep: restartingAround(photos.keep), remove: restartingAround(photos.remove) }
    await save({ photos: steps })
    await restart()

    expect(new Set(afterRestarts)).toEqual(new Set(['whole']))
  })
})

test('a replaced photo gets a new file, and the old one goes', async () => {
  const phone = await phoneWith(ENTRY)
  await editEntry(phone, ENTRY.id, WITH_NEW_PHOTO)
  const path = journal.get(ENTRY.id).localPhotoUri

  expect(path).not.toBe(ENTRY.localPhotoUri)
  expect(await phone.photos.list()).toEqual([path])
})

describe('deleting', () => {
  test('an entry that never left the phone removes it and its photo at once', async () => {
    const phone = await phoneWith(ENTRY)
    await deleteEntry(phone, ENTRY.id)

    expect([journal.all(), await phone.photos.list()]).toEqual([[], []])
  })

  test('a synced entry leaves a tombstone that still has its photo', async () => {
    const phone = await phoneWith({ ...ENTRY, hasLeftPhone: true, syncState: 'synced' })
    await deleteEntry(phone, ENTRY.id)

    expect(journal.get(ENTRY.id)).toMatchObject({ deleted: true, syncState: 'local' })
    expect(await phone.photos.list()).toEqual([ENTRY.localPhotoUri])
  })

  test('is not undone by a later edit', async () => {
    const phone = await phoneWith(ENTRY)
    await deleteEntry(phone, ENTRY.id)
    await editEntry(phone, ENTRY.id, WITH_NEW_PHOTO)

    expect([journal.all(), await phone.photos.list()]).toEqual([[], []])
  })
})

describe('a photo that no entry names', () => {
  async function photosAfterLaunch({ ageMs, hasLostEntries = false }) {
    const phone = await phoneWith(ENTRY)
    if (hasLostEntries) await journal.update([ENTRY.id], () => null)
    await phone.photos.keep('stray', 'file:///cache/stray.jpg')
    phone.photos.writtenAt = () => Date.now() - ageMs

    const stop = watchJournal(phone)
    await new Promise(setImmediate)
    stop()
    return phone.photos.list()
  }

  test('is removed at a later launch', async () => {
    expect(await photosAfterLaunch({ ageMs: 2 * DAY_MS })).toEqual([ENTRY.localPhotoUri])
  })

  test('stays if the journal is empty, as after a restore that brought only files', async () => {
    expect(await photosAfterLaunch({ ageMs: 2 * DAY_MS, hasLostEntries: true })).toHaveLength(2)
  })

  test('stays while it is new', async () => {
    expect(await photosAfterLaunch({ ageMs: 0 })).toHaveLength(2)
  })

  test('stays while some entry cannot be read', async () => {
    await AsyncStorage.setItem(entryKey('damaged'), '{')
    await journal.reload()

    expect(await photosAfterLaunch({ ageMs: 2 * DAY_MS })).toHaveLength(2)
  })
})

describe('looking up a score', () => {
  const WAITING = { ...ENTRY, sky: null, needsLookup: true }

  test('asks only once for a day that the backend does not hold', async () => {
    const api = { forecast: jest.fn(async () => ({ hours: [] })) }
    await phoneWith(WAITING)
    await tendJournal({ api })
    await tendJournal({ api })

    expect(api.forecast.mock.calls).toEqual([[ENTRY.place, '2027-03-19', 1]])
  })

  test('drops an answer about the place that the entry has since left', async () => {
    const phone = await phoneWith(WAITING)
    async function forecast() {
      await editEntry(phone, ENTRY.id, { ...draftOf(ENTRY), place: PARIS })
      return { hours: steadyHours(FAIR_40, ENTRY.takenAt) }
    }
    await tendJournal({ api: { forecast } })

    expect(journal.get(ENTRY.id)).toMatchObject({ place: { name: 'Paris' }, sky: null })
  })
})

test('an edit keeps what another phone changed while the editor was open', async () => {
  const phone = await phoneWith(ENTRY)
  const opened = draftOf(ENTRY)
  await journal.update([ENTRY.id], (entry) => ({ ...entry, note: 'From the other phone' }))
  await editEntry(phone, ENTRY.id, editsBetween(opened, { ...opened, rating: 1 }))

  expect(journal.get(ENTRY.id)).toMatchObject({ note: 'From the other phone', rating: 1 })
})
