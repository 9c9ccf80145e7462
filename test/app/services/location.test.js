import * as Location from 'expo-location'

import { location } from '../../../services/location'
import { MINUTE_MS } from '../../../utils/time/units'

jest.mock('expo-location')

const LISBON_FIX = { coords: { latitude: 38.72, longitude: -9.14 } }
const IN_LISBON = { status: 'ok', position: { lat: 38.72, lon: -9.14 } }

beforeEach(() => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true })
  Location.getLastKnownPositionAsync.mockResolvedValue(null)
})

test('a fix gives the position', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(LISBON_FIX)

  expect(await location.locate()).toEqual(IN_LISBON)
})

test('without permission, the status is denied', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false })

  expect(await location.locate()).toEqual({ status: 'denied' })
})

test('with location switched off, the status is unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'))

  expect(await location.locate()).toEqual({ status: 'unavailable' })
})

test('a fix that never comes gives way to the last known one', async () => {
  jest.useFakeTimers()
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}))
  Location.getLastKnownPositionAsync.mockResolvedValue(LISBON_FIX)
  const result = location.locate()
  await jest.advanceTimersByTimeAsync(MINUTE_MS)

  expect(await result).toEqual(IN_LISBON)
})

test('a last known fix from before a flight is not asked for', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('No signal'))
  await location.locate()

  expect(Location.getLastKnownPositionAsync).toHaveBeenLastCalledWith({ maxAge: 10 * MINUTE_MS })
})
