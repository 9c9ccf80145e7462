import { fireEvent, screen } from '@testing-library/react-native'

import { useAccount } from '../../stores/account'
import { journal } from '../../stores/journal'
import { fakeDialogs } from '../fakes/phone'
import { fakeSession } from '../fakes/session'
import {
  askForCode,
  EMAIL,
  openSignedIn,
  saveAnEntry,
  secondPhone,
  signInAs,
  typeInto,
} from '../support/account'
import { openApp, passTime, reopenApp, tap } from '../support/app'

async function openSettings(open, options) {
  const services = await open(options)
  await tap('Settings')
  return services
}

describe('signing in', () => {
  test('the emailed code signs in and switches sync on', async () => {
    await openSettings(openApp)
    await signInAs(' Sunset@Example.com ')

    expect(screen.getByText(EMAIL)).toBeOnTheScreen()
    expect(screen.getByText('Up to date')).toBeOnTheScreen()
  })

  test('it lasts through a restart', async () => {
    const services = await openSettings(openApp)
    await signInAs(EMAIL)
    await reopenApp(services)
    await tap('Settings')

    expect(screen.getByText('Up to date')).toBeOnTheScreen()
  })

  test('a mistyped address is caught before any mail is sent', async () => {
    const { accountApi } = await openSettings(openApp)
    await askForCode('sunset@example')

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/)
    expect(accountApi.log).toEqual([])
  })

  test('offline, it says so and keeps the typed address', async () => {
    const { accountApi } = await openSettings(openApp)
    accountApi.failures.all = 'offline'
    await askForCode(EMAIL)

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/)
    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen()
  })

  test('a wrong code is refused beside its field', async () => {
    await openSettings(openApp)
    await askForCode(EMAIL)
    await typeInto('Six-digit code', '000000')

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/)
  })

  test('a new code can be asked for', async () => {
    const { accountApi } = await openSettings(openApp)
    await askForCode(EMAIL)
    await tap('Send a new code')

    expect(accountApi.log).toEqual(['sendCode', 'sendCode'])
    expect(screen.getByText(/A new code is on its way/)).toBeOnTheScreen()
  })

  test('entries made before the first sign-in are uploaded with no question', async () => {
    const services = await openSettings(openApp, { dialogs: fakeDialogs({ agrees: false }) })
    await saveAnEntry(services)
    await signInAs(EMAIL)

    expect(services.accountApi.journalOf(EMAIL).entries.size).toBe(1)
  })
})

describe('a session that ends', () => {
  test('a 401 clears the token and shows "Sign in again"', async () => {
    const services = await openSettings(openSignedIn)
    services.accountApi.failures.pull = 'unauthorised'
    await saveAnEntry(services)

    expect(services.session.token).toBeNull()
    expect(screen.getByText('Sign in again')).toBeOnTheScreen()
  })

  test('a phone restored without its token offers the same address again', async () => {
    await openSettings(openSignedIn, { session: fakeSession() })
    await tap(/^Sign in again/)

    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen()
  })

  test('signing out works offline and keeps the entries', async () => {
    const services = await openSettings(openSignedIn)
    await saveAnEntry(services)
    services.accountApi.failures.all = 'offline'
    await tap(/^Sign out/)

    expect(services.session.token).toBeNull()
    expect(journal.shown()).toHaveLength(1)
  })
})

describe('signing in as someone else', () => {
  async function changeAccount(dialogs) {
    const services = await openSettings(openSignedIn, { dialogs })
    await saveAnEntry(services)
    await tap(/^Sign out/)
    await signInAs('dawn@example.com')
    return services.accountApi.journalOf('dawn@example.com').entries
  }

  test('the entries are uploaded once the user agrees', async () => {
    expect((await changeAccount(fakeDialogs())).size).toBe(1)
  })

  test('nothing is uploaded while the user declines, even through the switch', async () => {
    const uploaded = await changeAccount(fakeDialogs({ agrees: false }))
    fireEvent(screen.getByLabelText('Sync my journal'), 'valueChange', true)
    await passTime()

    expect(uploaded.size).toBe(0)
  })
})

describe('deleting the account', () => {
  async function withEntryOnlyOnServer() {
    const services = await openSettings(openSignedIn)
    const other = secondPhone(services)
    await other.add()
    await other.sync()
    return services
  }

  test('photos that are not yet on this phone are downloaded first', async () => {
    const { accountApi, photos } = await withEntryOnlyOnServer()
    await tap('Delete account')

    expect(accountApi.log.at(-1)).toBe('deleteAccount')
    expect(photos.files.has(journal.shown()[0].localPhotoUri)).toBe(true)
  })

  test('nothing is deleted if a photo cannot be saved', async () => {
    const { accountApi, photos } = await withEntryOnlyOnServer()
    photos.isFull = true
    await tap('Delete account')

    expect(accountApi.log).not.toContain('deleteAccount')
    expect(screen.getByText(/has not been deleted.*Free some space/)).toBeOnTheScreen()
  })

  test('a photo that cannot be had gets a second question', async () => {
    const { accountApi, dialogs } = await withEntryOnlyOnServer()
    accountApi.journalOf(useAccount.getState().userId).calls.downloadPhoto = () => null
    dialogs.confirm.mockResolvedValueOnce(true).mockResolvedValueOnce(false)
    await tap('Delete account')

    expect(dialogs.confirm.mock.lastCall[0].message).toMatch(/^One photo could not be downloaded/)
    expect(accountApi.log).not.toContain('deleteAccount')
  })

  test('nothing is deleted if the user thinks better of it', async () => {
    const dialogs = fakeDialogs({ agrees: false })
    const { accountApi } = await openSettings(openSignedIn, { dialogs })
    await tap('Delete account')

    expect(accountApi.log).not.toContain('deleteAccount')
  })
})
