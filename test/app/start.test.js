import AsyncStorage from '@react-native-async-storage/async-storage'
import { screen } from '@testing-library/react-native'

import { fakeApi } from '../fakes/api'
import { fakeDevice, fakeLocation } from '../fakes/phone'
import { LISBON, LONDON } from '../fixtures/places'
import { leaveApp, openApp, reopenApp, resumeApp, tap } from '../support/app'

describe('onboarding', () => {
  test('asks about notifications after location', async () => {
    await openApp({ isNew: true })
    await tap('Later')

    expect(screen.getByText('Allow notifications')).toBeOnTheScreen()
  })

  test('waits for the user even if a fix is already to be had', async () => {
    await openApp({
      isNew: true,
      location: fakeLocation({ permission: 'granted', position: LONDON }),
    })

    expect(screen.getByText('Catch the good light')).toBeOnTheScreen()
  })

  test('is not shown a second time', async () => {
    const services = await openApp({ isNew: true })
    await tap('Later')
    await tap('Allow notifications')
    await reopenApp(services)

    expect(screen.getByText('Where shall we look?')).toBeOnTheScreen()
  })
})

describe('location', () => {
  const allowed = (position) => fakeLocation({ permission: 'granted', position })

  test('with no fix and no place, Today is empty', async () => {
    await openApp({ location: allowed(null) })

    expect(screen.getByText('Search a place')).toBeOnTheScreen()
  })

  test('with no fix, the last place stays', async () => {
    await openApp({ here: LISBON, location: allowed(null) })

    expect(screen.getByText('Lisbon')).toBeOnTheScreen()
  })

  test('a fix goes by its coordinates until the backend names its town', async () => {
    const { api } = await openApp({ location: allowed(LISBON), api: fakeApi({ isOnline: false }) })
    expect(screen.getByText('38.722°N 9.139°W')).toBeOnTheScreen()

    await leaveApp()
    api.isOnline = true
    await resumeApp()
    expect(screen.getByText('Lisbon')).toBeOnTheScreen()
  })

  test('a fix within 100 m keeps its horizon', async () => {
    const services = await openApp({ location: allowed(LISBON) })
    services.location.position = { lat: LISBON.lat + 0.0008, lon: LISBON.lon }
    await reopenApp(services)

    expect(services.api.horizon).toHaveBeenCalledTimes(1)
  })

  test("a refusal leads to the phone's settings", async () => {
    const { links } = await openApp({ location: fakeLocation({ permission: 'denied' }) })
    await tap('Use my location')
    await tap('Open Settings')

    expect(links.openSettings).toHaveBeenCalled()
  })
})

describe('settings', () => {
  test.each([
    [{ clock24: false }, '6:13 PM'],
    [{ units: 'imperial' }, '6.2 mi'],
    [{ language: 'fr' }, 'Heure dorée dans'],
  ])('a phone set to %j shows "%s"', async (settings, text) => {
    await openApp({ here: LONDON, device: fakeDevice(settings) })

    expect(screen.getByText(text)).toBeOnTheScreen()
  })

  test('a chosen clock outlasts a restart', async () => {
    const services = await openApp({ here: LONDON })
    await tap('Settings')
    await tap('12 h')
    await reopenApp(services)

    expect(screen.getByText('6:13 PM')).toBeOnTheScreen()
  })

  test('a chosen language applies at once', async () => {
    await openApp()
    await tap('Settings')
    await tap(/Language/)
    await tap('Español')

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen()
  })

  test("About lists the backend's data credits", async () => {
    await openApp()
    await tap('Settings')
    await tap('About')

    expect(screen.getByText('Test Weather · CC BY 4.0')).toBeOnTheScreen()
  })

  test('a change that cannot be saved is reported', async () => {
    await openApp()
    await tap('Settings')
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('No space left on device'))
    await tap('12 h')

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen()
  })
})

test('a failure at start shows an error screen that can try again', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const device = fakeDevice()
  jest.spyOn(device, 'read').mockImplementationOnce(() => {
    throw new Error('The system is not ready')
  })
  await openApp({ here: LONDON, device })
  logError.mockRestore()
  await tap('Try again')

  expect(await screen.findByText('18:13')).toBeOnTheScreen()
})
