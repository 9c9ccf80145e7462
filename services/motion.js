import * as Location from 'expo-location'
import { DeviceMotion } from 'expo-sensors'
import { Platform } from 'react-native'

import { poseFromRotation } from '../utils/ar/pose'

// Just under one frame, so that every frame has a new reading.
const READING_INTERVAL_MS = 15
// On a scale from 0 to 3. Below this, the compass may be 35° out.
const TRUSTED_ACCURACY = 2
// Only exactly this: Android gives other negative headings just west of north.
const NO_TRUE_HEADING = -1

// On Android the permission behind DeviceMotion is the step counter's, and orientation needs none.
const needsPermission = Platform.OS === 'ios'

async function startCompass(handler) {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return null

  return Location.watchHeadingAsync(({ trueHeading, magHeading, accuracy }) =>
    handler({
      declinationDeg: trueHeading === NO_TRUE_HEADING ? null : trueHeading - magHeading,
      isAccurate: accuracy >= TRUSTED_ACCURACY,
    })
  )
}

/** Each `watch…` returns a function that stops it. */
export const motion = {
  isAvailable: () => DeviceMotion.isAvailableAsync(),

  async isAllowed() {
    return !needsPermission || (await DeviceMotion.getPermissionsAsync()).granted
  },

  async requestPermission() {
    if (needsPermission) await DeviceMotion.requestPermissionsAsync()
  },

  /** How the phone is held, from magnetic north. */
  watchPose(handler) {
    DeviceMotion.setUpdateInterval(READING_INTERVAL_MS)
    const subscription = DeviceMotion.addListener(({ rotation }) => {
      // Android's first readings come before its rotation sensor has woken.
      if (rotation) handler(poseFromRotation(rotation, Platform.OS))
    })
    return () => subscription.remove()
  },

  /** Gives `{ declinationDeg, isAccurate }`. It stays silent while location is denied or off. */
  watchCompass(handler) {
    const starting = startCompass(handler).catch(() => null)
    return () => starting.then((subscription) => subscription?.remove())
  },
}
