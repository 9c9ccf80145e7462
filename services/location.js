import * as Location from 'expo-location'
import pTimeout from 'p-timeout'

import { MINUTE_MS } from '../utils/time/units'

// The system waits for ever for a fix indoors.
const FIX_TIMEOUT_MS = 12000
// An older one may be from before a flight.
const OLDEST_FIX_MS = 10 * MINUTE_MS

async function findPosition() {
  const fresh = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    // Android would otherwise ask to turn location on at every resume.
    mayShowUserSettingsDialog: false,
  })
  return pTimeout(fresh, { milliseconds: FIX_TIMEOUT_MS })
    .catch(() => Location.getLastKnownPositionAsync({ maxAge: OLDEST_FIX_MS }))
    .catch(() => null)
}

export const location = {
  async isAllowed() {
    return (await Location.getForegroundPermissionsAsync()).granted
  },

  /** 'granted' or 'denied'. */
  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).granted ? 'granted' : 'denied'
  },

  /** Never prompts. The status is 'ok' (with a `position`), 'denied' or 'unavailable'. */
  async locate() {
    if (!(await location.isAllowed())) return { status: 'denied' }

    const fix = await findPosition()
    if (!fix) return { status: 'unavailable' }
    return { status: 'ok', position: { lat: fix.coords.latitude, lon: fix.coords.longitude } }
  },
}
