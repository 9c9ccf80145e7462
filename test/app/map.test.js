import { fireEvent, screen } from '@testing-library/react-native'

import { usePlaces } from '../../stores/places'
import { MINUTE_MS } from '../../utils/time/units'
import { fakeApi } from '../fakes/api'
import { fakeStreets } from '../fakes/streets'
import { WESTERN_RIDGE } from '../fixtures/horizons'
import { INNSBRUCK, LONDON, LONGYEARBYEN } from '../fixtures/places'
import { passTime, tap } from '../support/app'
import { openMap, sayFrom, slideTo } from '../support/map'

const IN_TOKYO = { lat: 35.68, lon: 139.66 }

const labelsOf = (page) => page.scene.sunLines.official.map(({ text }) => text.replace(/\s/g, ' '))

test('with no place, the Map asks for one', async () => {
  await openMap()

  expect(screen.getByRole('button', { name: 'Search a place' })).toBeOnTheScreen()
})

test('the sunrise and sunset lines carry their times and bearings', async () => {
  const { page } = await openMap({ here: LONDON })

  expect(labelsOf(page)).toEqual(['06:04 89° E', '18:13 271° W'])
})

test('the line to the sun follows the clock', async () => {
  const { page } = await openMap({ here: LONDON })
  const before = page.scene.sunLines.sun.azimuth
  await passTime(5 * MINUTE_MS)

  expect(page.scene.sunLines.sun.azimuth - before).toBeCloseTo(1, 1)
})

test('a ridge adds a line to the visible sunset', async () => {
  const api = fakeApi({ terrain: WESTERN_RIDGE })
  const { page } = await openMap({ at: '2027-09-23T12:00Z', here: INNSBRUCK, api })

  expect(page.scene.sunLines.visible).toMatchObject([
    { kind: 'sunset', azimuth: expect.closeTo(260.5, 0) },
  ])
  expect(screen.getByText('Visible 18:15')).toBeOnTheScreen()
})

test('in polar night it says why there are no lines', async () => {
  const { page } = await openMap({ at: '2027-12-21T11:00Z', here: LONGYEARBYEN })

  expect(labelsOf(page)).toEqual([])
  expect(screen.getAllByText('Sun does not rise')).toHaveLength(2)
})

test('a place at the pole is drawn at the edge of the map', async () => {
  const { page } = await openMap({ here: { ...LONGYEARBYEN, lat: 90 } })

  expect(page.scene.focus.lat).toBe(85)
})

test('the date slider moves the lines to midsummer', async () => {
  const { page } = await openMap({ here: LONDON })
  slideTo(112)

  expect(screen.getByText('Monday 21 June')).toBeOnTheScreen()
  expect(labelsOf(page)).toEqual(['04:43 49° NE', '21:22 311° NW'])
})

test('a screen reader moves the date by a week', async () => {
  await openMap({ here: LONDON })
  const slider = screen.getByRole('adjustable', { name: 'Date' })
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })

  expect(slider).toHaveAccessibilityValue({ text: '27 March 2027' })
})

test('a long press sets the place, on its own clock', async () => {
  const { page } = await openMap({ here: LONDON })
  await sayFrom(page, 'longPress', IN_TOKYO)

  expect(page.scene.focus).toMatchObject(IN_TOKYO)
  expect(screen.getByText('UTC+9')).toBeOnTheScreen()
})

test('a long press leaves Here where it is', async () => {
  const { page } = await openMap({ here: LONDON })
  await sayFrom(page, 'longPress', IN_TOKYO)

  expect(usePlaces.getState().here.name).toBe('London')
})

test('the star saves the pin as a Spot', async () => {
  const { page } = await openMap({ here: LONDON })
  await sayFrom(page, 'longPress', IN_TOKYO)
  await tap('Save as a Spot')

  expect(page.scene.spots).toMatchObject([{ name: 'Tokyo', ...IN_TOKYO }])
  expect(screen.getByLabelText('Saved as a Spot')).toBeOnTheScreen()
})

test('recentring sends the map back to the pin', async () => {
  const { page } = await openMap({ here: LONDON })
  page.messages.length = 0
  await tap('Centre on the pin')

  expect(page.messages).toMatchObject([{ value: { focus: { lat: LONDON.lat, lon: LONDON.lon } } }])
})

test('a page that has restarted is sent the whole scene again', async () => {
  const { page } = await openMap({ here: LONDON })
  slideTo(112)
  const before = page.scene
  page.scene = {}
  await sayFrom(page, 'ready')

  expect(page.scene).toEqual(before)
})

test('a street tile crosses the bridge as base64', async () => {
  const streets = fakeStreets({ tiles: { '15/1/2': Uint8Array.of(0, 128, 255) } })
  const { page } = await openMap({ here: LONDON, streets })
  await sayFrom(page, 'needTile', '15/1/2')

  expect(page.messages.at(-1)).toEqual({
    type: 'tile',
    value: { path: '15/1/2', status: 'ok', base64: 'AID/' },
  })
})

test('offline, the Map says that streets are missing', async () => {
  const { page } = await openMap({ here: LONDON, streets: fakeStreets({ isOnline: false }) })
  await sayFrom(page, 'needTile', '15/1/2')

  expect(screen.getByText(/Offline: no street detail/)).toBeOnTheScreen()
})
