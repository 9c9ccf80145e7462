import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'

import { usePlaces } from '../../stores/places'
import { fakeApi } from '../fakes/api'
import { WESTERN_RIDGE } from '../fixtures/horizons'
import { asSpot, LONDON, PARIS } from '../fixtures/places'
import { tap } from '../support/app'
import { openMap, sayFrom } from '../support/map'

const TO_THE_WEST = { lat: 51.51, lon: -0.15 }
const TO_THE_SOUTH = { lat: 51.49, lon: -0.13 }

async function aimAt(landmark, options) {
  const { page } = await openMap({ here: LONDON, ...options })
  await sayFrom(page, 'tap', landmark)
  return page
}

const dateRows = () => screen.getAllByRole('button', { name: /2027/ })

test('a tapped landmark lists the dates when the sun sets behind it', async () => {
  await aimAt(TO_THE_WEST)
  const [spring, autumn] = dateRows()

  expect(spring).toHaveTextContent(/Sun 4 Apr 2027Sunset 19:38/)
  expect(autumn).toHaveTextContent(/Tue 7 Sep 2027Sunset 19:34/)
})

test('with hills known, the dates are those on the skyline', async () => {
  await aimAt(TO_THE_WEST, { api: fakeApi({ terrain: WESTERN_RIDGE }) })

  expect(dateRows()[0]).toHaveTextContent(/2\d Apr 2027/)
  expect(screen.getByText('On the real skyline, hills included')).toBeOnTheScreen()
})

test('the sunset line moves onto the landmark', async () => {
  const page = await aimAt(TO_THE_WEST)

  expect(page.scene.sunLines.official.at(-1).azimuth).toBeCloseTo(280.7, 0)
})

test('it says so when the sun never sets that way, and where it does', async () => {
  await aimAt(TO_THE_SOUTH)

  expect(screen.getByText('The sun never rises or sets in this direction.')).toBeOnTheScreen()
  expect(screen.getByText(/it sets between 232°\sSW and 311°\sNW/)).toBeOnTheScreen()
})

test('a date opens Today, with the same sunset', async () => {
  await aimAt(TO_THE_WEST)
  await tap(/4 Apr 2027/)

  expect(screen.getByText('Sunday 4 April')).toBeOnTheScreen()
  expect(screen.getAllByText('19:38')[0]).toBeOnTheScreen()
})

test('the pin can be moved without a long press', async () => {
  const page = await aimAt(TO_THE_WEST)
  await tap('Move the pin here')

  expect(page.scene).toMatchObject({ focus: TO_THE_WEST, landmark: null })
})

test('moving the pin to a tapped Spot shows that Spot', async () => {
  const spot = asSpot(PARIS)
  const { page } = await openMap({ here: LONDON, spots: [spot] })
  await sayFrom(page, 'tap', page.scene.spots[0])
  await tap('Move the pin here')

  expect(usePlaces.getState().activeId).toBe(spot.id)
})

test('the landmark stays while the pin tries another viewpoint', async () => {
  const page = await aimAt(TO_THE_WEST)
  await sayFrom(page, 'longPress', { lat: 51.51, lon: -0.2 })

  expect(dateRows()[0]).toHaveTextContent(/Sunrise/)
})

test('the landmark is dropped when the pin leaves for another city', async () => {
  const page = await aimAt(TO_THE_WEST)
  await sayFrom(page, 'longPress', PARIS)

  expect(page.scene.landmark).toBeNull()
})

test('closing the finder brings back the date from before', async () => {
  await aimAt(TO_THE_WEST)
  await tap('Close')

  expect(screen.getByText('Saturday 20 March')).toBeOnTheScreen()
})

if (Platform.OS === 'android') {
  test('the back button closes the finder and stays on the Map', async () => {
    await aimAt(TO_THE_WEST)
    act(() => DeviceEventEmitter.emit('hardwareBackPress'))

    expect(screen.getByRole('adjustable', { name: 'Date' })).toBeOnTheScreen()
  })
}
