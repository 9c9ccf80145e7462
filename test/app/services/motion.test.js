import * as Location from 'expo-location'
import { DeviceMotion } from 'expo-sensors'
import { Platform } from 'react-native'

import { motion } from '../../../services/motion'
import { directionOf, dot } from '../../../utils/ar/vectors'

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}))
jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    addListener: jest.fn(),
    setUpdateInterval: jest.fn(),
    getPermissionsAsync: async () => ({ granted: false }),
  },
}))

const settle = () => new Promise(setImmediate)

function poseAfter(reading) {
  const onPose = jest.fn()
  motion.watchPose(onPose)
  DeviceMotion.addListener.mock.lastCall[0](reading)
  return onPose.mock.lastCall?.[0]
}

async function compassAfter(heading) {
  const onReading = jest.fn()
  motion.watchCompass(onReading)
  await settle()
  Location.watchHeadingAsync.mock.lastCall[0](heading)
  return onReading.mock.lastCall[0]
}

beforeEach(() => {
  Location.watchHeadingAsync.mockReset()
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true })
})

test('a rotation is read by this platform’s convention', () => {
  const { forward } = poseAfter({ rotation: { alpha: 0, beta: Math.PI / 2, gamma: 0 } })
  const azimuth = Platform.select({ ios: 270, android: 0 })

  expect(dot(forward, directionOf({ azimuth, elevation: 0 }))).toBeCloseTo(1)
})

test('a reading with no rotation is dropped', () => {
  expect(poseAfter({ interval: 15 })).toBeUndefined()
})

test('only iOS needs the motion permission', async () => {
  expect(await motion.isAllowed()).toBe(Platform.OS === 'android')
})

test.each([
  [103, 100, 3],
  [-7, 3, -10],
  [-1, 100, null],
])(
  'a true heading of %d at magnetic %d is a declination of %s',
  async (trueHeading, magHeading, expected) => {
    expect((await compassAfter({ trueHeading, magHeading })).declinationDeg).toBe(expected)
  }
)

test.each([
  [1, false],
  [2, true],
])('an accuracy of %d is trusted: %s', async (accuracy, expected) => {
  expect((await compassAfter({ accuracy })).isAccurate).toBe(expected)
})

test('the compass is left alone without location', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false })
  await motion.watchCompass(jest.fn())()

  expect(Location.watchHeadingAsync).not.toHaveBeenCalled()
})

test('a compass that is stopped while it starts is still released', async () => {
  const remove = jest.fn()
  Location.watchHeadingAsync.mockResolvedValue({ remove })
  await motion.watchCompass(jest.fn())()

  expect(remove).toHaveBeenCalled()
})
