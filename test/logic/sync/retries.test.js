import { RETRY_DELAYS_MS } from '../../../utils/sync/uploadStates'
import { DAY_MS, HOUR_MS } from '../../../utils/time/units'
import { fakeAccountApi } from '../../fakes/accountApi'
import { syncPhone } from '../../support/syncPhone'

let api
let phone
let id
beforeEach(async () => {
  api = fakeAccountApi()
  phone = syncPhone(api.withToken('sunset@example.com'))
  id = await phone.add()
})

const callsOf = (name) => api.log.filter((logged) => logged === name).length
const syncState = () => phone.journal.get(id).syncState

async function syncHourly(hours) {
  for (let hour = 0; hour < hours; hour++) {
    phone.time += HOUR_MS
    await phone.sync().catch(() => {})
  }
}

test('an entry goes through uploading to synced', async () => {
  const states = new Set([syncState()])
  phone.journal.subscribe(() => states.add(syncState()))
  await phone.sync()

  expect([...states]).toEqual(['local', 'uploading', 'synced'])
})

test('each retry waits out its delay', async () => {
  api.failures.uploadPhoto = 'failed'
  await phone.sync()

  for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
    phone.time += delayMs - 1
    await phone.sync()
    expect(callsOf('uploadPhoto')).toBe(index + 1)
    phone.time += 1
    await phone.sync()
  }
})

test('after five retries an entry has failed, and is left alone', async () => {
  api.failures.uploadPhoto = 'failed'
  await syncHourly(10)

  expect([syncState(), callsOf('uploadPhoto')]).toEqual(['failed', 6])
})

test('a 413 is final', async () => {
  api.failures.uploadPhoto = 'tooLarge'
  await syncHourly(3)

  expect([syncState(), callsOf('uploadPhoto')]).toEqual(['failed', 1])
})

test.each(['offline', 'unauthorised', 'tooMany'])('being %s uses up no retries', async (reason) => {
  api.failures.uploadPhoto = reason
  await syncHourly(10)

  expect(syncState()).toBe('local')
})

test('editing a failed entry gives it new tries', async () => {
  api.failures.uploadPhoto = 'failed'
  await syncHourly(6)
  await phone.edit(id, { note: 'Edited' })
  await phone.sync()

  expect(syncState()).toBe('uploading')
})

test('putting the clock back does not put a retry off', async () => {
  api.failures.uploadPhoto = 'failed'
  await phone.sync()
  api.failures = {}
  phone.time -= DAY_MS
  await phone.sync()

  expect(syncState()).toBe('synced')
})

test('an entry that cannot be sent holds up no other', async () => {
  phone.photos.files.clear()
  const otherId = await phone.add()
  await phone.sync()

  expect(phone.journal.get(otherId).syncState).toBe('synced')
})

test("a deleted entry's file stays until its tombstone has synced, however long that takes", async () => {
  await phone.sync()
  await phone.remove(id)
  api.failures.deleteEntry = 'failed'
  await syncHourly(10)
  expect(phone.photos.files.size).toBe(1)

  api.failures = {}
  await syncHourly(1)
  expect(phone.photos.files.size).toBe(0)
})
