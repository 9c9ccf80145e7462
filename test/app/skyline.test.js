import { act, screen } from '@testing-library/react-native'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { fakeApi } from '../fakes/api'
import { WESTERN_RIDGE } from '../fixtures/horizons'
import { INNSBRUCK, LONGYEARBYEN } from '../fixtures/places'
import { openApp, tap } from '../support/app'

async function openSunset(backend = { terrain: WESTERN_RIDGE }) {
  const services = await openApp({
    at: '2027-09-23T12:00Z',
    here: INNSBRUCK,
    api: fakeApi(backend),
  })
  await tap(/19:11/)
  return services
}

test('tapping the sunset shows when the sun meets the ridge', async () => {
  await openSunset()

  expect(screen.getByText('18:15')).toBeOnTheScreen()
  expect(screen.getByText('The hills take it 56 min early')).toBeOnTheScreen()
})

test('it says where to look, and how high the ridge stands there', async () => {
  await openSunset()

  expect(screen.getByText('260° W')).toBeOnTheScreen()
  expect(screen.getByText('9°')).toBeOnTheScreen()
})

test('it says which ground is counted', async () => {
  await openSunset()

  expect(screen.getByText(/ground 1 km to 20 km away/)).toBeOnTheScreen()
})

test('switching to the sunrise looks the other way', async () => {
  await openSunset()
  await tap('Sunrise', 'radio')

  expect(screen.getByRole('img', { name: /skyline towards 89° E/ })).toBeOnTheScreen()
})

test('the next day has its own visible sunset', async () => {
  await openSunset()
  await tap('Next day')

  expect(screen.getByText('18:13')).toBeOnTheScreen()
})

test('dragging the sun under the ridge says that it is behind the hills', async () => {
  await openSunset()
  act(() => getByGestureTestId('skyline-drag').handlers.onUpdate({ x: 170, y: 150 }))

  expect(screen.getByText('Behind the hills')).toBeOnTheScreen()
})

test('a place with no terrain data says so', async () => {
  await openSunset({ terrain: null })

  expect(screen.getByText(/no terrain data for this place/)).toBeOnTheScreen()
})

test('hills that could not be loaded arrive on a second try', async () => {
  const { api } = await openSunset({ terrain: WESTERN_RIDGE, isOnline: false })
  api.isOnline = true
  await tap('Try again')

  expect(screen.getByText('Visible sunset')).toBeOnTheScreen()
})

test('in polar night it looks south, where the sun comes nearest', async () => {
  await openApp({ at: '2027-12-21T11:00Z', here: LONGYEARBYEN })
  await tap(/Sun does not rise/)

  expect(screen.getByRole('img', { name: /skyline towards 180° S/ })).toBeOnTheScreen()
})
