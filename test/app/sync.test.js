import { fireEvent, screen } from '@testing-library/react-native'

import { journal } from '../../stores/journal'
import { MINUTE_MS } from '../../utils/time/units'
import { openSignedIn, saveAnEntry, secondPhone } from '../support/account'
import { leaveApp, passTime, resumeApp, tap } from '../support/app'

const londonEntry = () => screen.queryByRole('button', { name: /London/ })

async function switchSync(isOn) {
  fireEvent(screen.getByLabelText('Sync my journal'), 'valueChange', isOn)
  await passTime()
}

/** Leaves the app open until an entry has used up its retries, and then mends the backend. */
async function openWithFailedEntry() {
  const services = await openSignedIn()
  services.accountApi.failures.uploadPhoto = 'failed'
  const id = await saveAnEntry(services)
  await passTime(15 * MINUTE_MS)
  services.accountApi.failures = {}
  return id
}

test('acceptance check 7: Journal delete', async () => {
  const services = await openSignedIn()
  const other = secondPhone(services)
  await saveAnEntry(services)
  await other.sync()
  expect(other.journal.shown()).toHaveLength(1)

  await tap('Journal')
  await tap(/London/)
  await tap('Delete')
  await other.sync()

  expect(londonEntry()).toBeNull()
  expect(other.journal.shown()).toEqual([])
})

test("another phone's entry arrives when the app is resumed", async () => {
  const other = secondPhone(await openSignedIn())
  await tap('Journal')
  await leaveApp()
  await other.add()
  await other.sync()
  await resumeApp()

  expect(londonEntry()).toBeOnTheScreen()
})

test('offline, sync is pending, and catches up by itself', async () => {
  const services = await openSignedIn()
  await tap('Settings')
  services.accountApi.failures.all = 'offline'
  await saveAnEntry(services)
  expect(screen.getByText('Sync pending')).toBeOnTheScreen()

  services.accountApi.failures = {}
  await passTime(MINUTE_MS)
  expect(screen.getByText('Up to date')).toBeOnTheScreen()
})

test('a failed entry can be retried from its own screen', async () => {
  const id = await openWithFailedEntry()
  await tap('Journal')
  await tap(/London/)
  await tap('Try again')

  expect(journal.get(id).syncState).toBe('synced')
})

test('failed entries can be retried from Settings', async () => {
  await openWithFailedEntry()
  await tap('Settings')
  await tap(/1 entry could not sync/)

  expect(screen.getByText('Up to date')).toBeOnTheScreen()
})

test('Settings says when a photo is too large', async () => {
  const services = await openSignedIn()
  services.accountApi.failures.uploadPhoto = 'tooLarge'
  await saveAnEntry(services)
  await tap('Settings')

  expect(screen.getByText('1 photo is too large to sync')).toBeOnTheScreen()
})

test('nothing leaves the phone until the switch is back on', async () => {
  const services = await openSignedIn()
  await tap('Settings')
  await switchSync(false)
  const id = await saveAnEntry(services)
  await leaveApp()
  await resumeApp()
  expect(services.accountApi.log).not.toContain('saveEntry')

  await switchSync(true)
  expect(journal.get(id).syncState).toBe('synced')
})
