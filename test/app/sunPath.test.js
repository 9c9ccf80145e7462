import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { getAnimatedStyle } from 'react-native-reanimated'

import App from '../../App'
import { showPlace } from '../../stores/places'
import { sunPosition } from '../../utils/sun/position'
import { SECOND_MS } from '../../utils/time/units'
import { fakeCamera } from '../fakes/camera'
import { fakeMotion } from '../fakes/motion'
import { fakeLocation } from '../fakes/phone'
import { LONDON, TOKYO } from '../fixtures/places'
import { leaveApp, MARCH_AFTERNOON, openApp, passTime, resumeApp, tap } from '../support/app'

const SUN = sunPosition(LONDON, Date.parse(MARCH_AFTERNOON))
const CENTRE = { x: 160, y: 320 }
const FEW_FRAMES_MS = 100
const WAVERING = { declinationDeg: 0, isAccurate: false }

function standInLondon(overrides) {
  const location = fakeLocation({ permission: 'granted', position: LONDON })
  return openApp({ here: LONDON, isPremium: true, location, ...overrides })
}

async function goToSunPath() {
  await tap('Map')
  await tap('AR Sun Path')
}

async function openSunPath(overrides) {
  const services = await standInLondon(overrides)
  await goToSunPath()
  return services
}

async function point(motion, aim) {
  motion.pointAt(aim)
  await passTime(FEW_FRAMES_MS)
}

function sunOnScreen() {
  const [{ translateX }, { translateY }] = getAnimatedStyle(screen.getByTestId('sun-now')).transform
  return { x: Math.round(translateX), y: Math.round(translateY) }
}

const isShown = (testId) => getAnimatedStyle(screen.getByTestId(testId)).opacity === 1

test('it marks sunrise, sunset, the hours, the sun now and the compass points', async () => {
  await openSunPath()

  for (const label of ['Sunrise 06:04', 'Sunset 18:13', '12:00', 'Now 16:47', 'SW']) {
    expect(screen.getByText(label)).toBeOnTheScreen()
  }
})

test('pointing at the sun centres it, although the compass is 12° off true north', async () => {
  const motion = fakeMotion({ compass: { declinationDeg: 12, isAccurate: true } })
  await openSunPath({ motion })
  await point(motion, { ...SUN, azimuth: SUN.azimuth - 12 })

  expect(sunOnScreen()).toEqual(CENTRE)
})

test('turning away from the sun swaps it for an arrow', async () => {
  const { motion } = await openSunPath()
  await point(motion, SUN)
  expect([isShown('sun-now'), isShown('sun-arrow')]).toEqual([true, false])

  await point(motion, { ...SUN, azimuth: SUN.azimuth - 170 })
  expect([isShown('sun-now'), isShown('sun-arrow')]).toEqual([false, true])
})

test('sensor readings move the sun without rendering anything', async () => {
  const services = await standInLondon()
  const onRender = jest.fn()
  screen.unmount()
  render(
    <Profiler id='app' onRender={onRender}>
      <App services={services} />
    </Profiler>
  )
  await passTime()
  await goToSunPath()
  await passTime(5 * SECOND_MS)
  expect(onRender).toHaveBeenCalled()
  onRender.mockClear()

  for (let awayDeg = 20; awayDeg >= 0; awayDeg--) {
    services.motion.readCompass({ declinationDeg: awayDeg / 100, isAccurate: true })
    await point(services.motion, { ...SUN, azimuth: SUN.azimuth + awayDeg })
  }

  expect(sunOnScreen()).toEqual(CENTRE)
  expect(onRender).not.toHaveBeenCalled()
})

test('a drag carries the sun along', async () => {
  const { motion } = await openSunPath()
  await point(motion, SUN)
  act(() =>
    fireGestureHandler(getByGestureTestId('sky-drag'), [{ translationX: 0 }, { translationX: 30 }])
  )
  await passTime(FEW_FRAMES_MS)

  expect(sunOnScreen().x).toBe(CENTRE.x + 30)
})

test('a button nudges the path by a degree', async () => {
  const { motion } = await openSunPath()
  await tap('Move the path left')
  await point(motion, { ...SUN, azimuth: SUN.azimuth - 1 })

  expect(sunOnScreen()).toEqual(CENTRE)
})

test('Reset undoes a correction', async () => {
  const { motion } = await openSunPath()
  await tap('Move the path right')
  await tap('Moved 1° · Reset')
  await point(motion, SUN)

  expect(sunOnScreen()).toEqual(CENTRE)
})

test('another date has its own sunset', async () => {
  await openSunPath()
  await tap('Next day')

  expect(screen.getByText('Sunset 18:15')).toBeOnTheScreen()
})

test('it stays with where the phone stands while the Map shows Tokyo', async () => {
  await standInLondon()
  act(() => showPlace(TOKYO))
  await goToSunPath()

  expect(screen.getByRole('heading', { name: 'London' })).toBeOnTheScreen()
})

test('without location, it names the place that it shows instead', async () => {
  await openSunPath({ location: fakeLocation({ permission: 'denied' }) })

  expect(screen.getByText(/the sun over London, from magnetic north/)).toBeOnTheScreen()
})

test('allowing location from there moves it to where the phone is', async () => {
  await openSunPath({ location: fakeLocation({ position: TOKYO }) })
  await tap('Use my location')

  expect(screen.getByRole('heading', { name: 'Tokyo' })).toBeOnTheScreen()
  expect(screen.queryByText(/magnetic north/)).toBeNull()
})

test('a compass that stays inaccurate asks to be calibrated', async () => {
  await openSunPath({ motion: fakeMotion({ compass: WAVERING }) })
  await passTime(3 * SECOND_MS)

  expect(screen.getByText(/figure of eight/)).toBeOnTheScreen()
})

test('a compass that is inaccurate only as it starts asks for nothing', async () => {
  const { motion } = await openSunPath({ motion: fakeMotion({ compass: WAVERING }) })
  await passTime(SECOND_MS)
  motion.readCompass({ declinationDeg: 0, isAccurate: true })
  await passTime(2 * SECOND_MS)

  expect(screen.queryByText(/figure of eight/)).toBeNull()
})

test('it says so while true north is unknown', async () => {
  await openSunPath({ motion: fakeMotion({ compass: null }) })
  await passTime(3 * SECOND_MS)

  expect(screen.getByText(/True north is not known/)).toBeOnTheScreen()
})

test.each([
  ['The camera is off for Rimlight', { camera: fakeCamera({ answer: 'denied' }) }],
  ['Motion is off for Rimlight', { motion: fakeMotion({ answer: 'denied' }) }],
])('"%s" leads to Settings', async (title, refusal) => {
  const { links } = await openSunPath(refusal)
  await tap('Open Settings')

  expect(screen.getByText(title)).toBeOnTheScreen()
  expect(links.openSettings).toHaveBeenCalled()
})

test('a camera allowed in Settings starts on return', async () => {
  const { camera } = await openSunPath({ camera: fakeCamera({ answer: 'denied' }) })
  await leaveApp()
  camera.permission = 'granted'
  await resumeApp()

  expect(screen.getByTestId('camera')).toBeOnTheScreen()
})

test('a phone without the sensors is told so, and is not asked for its camera', async () => {
  const { camera } = await openSunPath({ motion: fakeMotion({ hasSensors: false }) })

  expect(screen.getByText(/needs a compass and a gyroscope/)).toBeOnTheScreen()
  expect(camera.permission).toBe('undetermined')
})

test('a camera that cannot start is reported', async () => {
  await openSunPath()
  fireEvent(screen.getByTestId('camera'), 'mountError')

  expect(screen.getByText(/camera could not start/)).toBeOnTheScreen()
})

test.each([
  ['going back', () => tap('Back')],
  ['leaving the app', leaveApp],
])('%s stops the sensors', async (_, leave) => {
  const { motion } = await openSunPath()
  expect(motion.isWatched()).toBe(true)
  await leave()

  expect(motion.isWatched()).toBe(false)
})
