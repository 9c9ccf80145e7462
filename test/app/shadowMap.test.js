import { act, screen } from '@testing-library/react-native'

import { setEntitlement } from '../../stores/entitlement'
import { fakeApi } from '../fakes/api'
import { fakeStreets } from '../fakes/streets'
import { buildingOf, viewAt } from '../fixtures/buildings'
import { DEEP_GORGE } from '../fixtures/horizons'
import { SAN_FRANCISCO } from '../fixtures/places'
import { passTime, tap } from '../support/app'
import { openMap, sayFrom, slideTo } from '../support/map'

const AFTERNOON = '2027-09-23T16:22:00-07:00'
const TOWER = buildingOf({ heightM: 80 })
const UNMEASURED = buildingOf({ heightM: null })
const ONE_PLAYED_STEP_MS = 100

async function openShadowMap({ features = [TOWER], isOnline, ...options } = {}) {
  const streets = fakeStreets({ features, isOnline })
  const { MapView } = await openMap({
    at: AFTERNOON,
    here: SAN_FRANCISCO,
    isPremium: true,
    streets,
    ...options,
  })
  await tap('Shadow Map')
  const page = MapView.pages.at(-1)
  await sayFrom(page, 'view', viewAt(0, 0))
  return { page, streets }
}

test('acceptance check 9: premium gate', async () => {
  const streets = fakeStreets({ features: [TOWER] })
  const { MapView } = await openMap({ here: SAN_FRANCISCO, streets })

  await tap('Shadow Map')
  expect(screen.getByRole('heading', { name: 'Premium' })).toBeOnTheScreen()
  expect(MapView.pages).toHaveLength(1)

  await tap('Unlock Premium')
  await sayFrom(MapView.pages[1], 'view', viewAt(0, 0))
  expect(screen.getByRole('adjustable', { name: 'Time of day' })).toBeOnTheScreen()
  expect(MapView.pages[1].scene).toMatchObject({
    kind: 'shadows',
    buildings: [{ properties: { heightM: 80 } }],
  })
})

test('it locks again if Premium lapses while it is open', async () => {
  await openShadowMap()
  await act(async () => setEntitlement({ premium: false, productId: null, expiresAt: null }))

  expect(screen.queryByRole('adjustable', { name: 'Time of day' })).toBeNull()
})

test('it opens on the date that the Map showed', async () => {
  await openMap({ at: AFTERNOON, here: SAN_FRANCISCO, isPremium: true })
  await tap('Next day')
  await tap('Shadow Map')

  expect(screen.getByText('Friday 24 September')).toBeOnTheScreen()
})

test('by day it opens on the present five minutes', async () => {
  await openShadowMap()

  expect(screen.getByText('16:20')).toBeOnTheScreen()
})

test('at night it opens on the evening golden hour', async () => {
  await openShadowMap({ at: '2027-09-23T23:00:00-07:00' })

  expect(screen.getByText('Golden hour')).toBeOnTheScreen()
})

test('a step of the slider is five minutes', async () => {
  await openShadowMap()
  slideTo(9 * 12 + 1)

  expect(screen.getByText('09:05')).toBeOnTheScreen()
})

test('a step of the slider sends only the position of the sun', async () => {
  const { page } = await openShadowMap()
  page.messages.length = 0
  slideTo(13 * 12)

  const sun = { azimuth: expect.closeTo(179, 0), elevation: expect.closeTo(52, 0), isUp: true }
  expect(page.messages).toEqual([{ type: 'scene', value: { sun } }])
})

test('another date keeps the time of day', async () => {
  await openShadowMap()
  slideTo(9 * 12)
  await tap('Next day')

  expect(screen.getByText('09:00')).toBeOnTheScreen()
})

test('playing moves the time on until it is paused', async () => {
  await openShadowMap()
  await tap('Play the day')
  await passTime(ONE_PLAYED_STEP_MS)
  await passTime(ONE_PLAYED_STEP_MS)
  await tap('Pause')
  await passTime(ONE_PLAYED_STEP_MS)

  expect(screen.getByText('16:30')).toBeOnTheScreen()
})

test('taking hold of the slider stops the playing', async () => {
  await openShadowMap()
  await tap('Play the day')
  slideTo(9 * 12)

  expect(screen.getByRole('button', { name: 'Play the day' })).toBeOnTheScreen()
})

test.each([
  ['no buildings', []],
  ['buildings without heights', [UNMEASURED]],
])('with %s it says "No building data here"', async (_, features) => {
  await openShadowMap({ features })

  expect(screen.getByText('No building data here')).toBeOnTheScreen()
})

test('with some heights missing it says what share has one', async () => {
  await openShadowMap({ features: [TOWER, UNMEASURED] })

  expect(screen.getByText(/^50% of buildings here have a height/)).toBeOnTheScreen()
})

test('buildings that failed to load can be tried again', async () => {
  const { page, streets } = await openShadowMap({ isOnline: false })
  streets.isOnline = true
  await tap('Try again')

  expect(page.scene.buildings).toEqual([TOWER])
})

test('a small pan fetches nothing', async () => {
  const { page, streets } = await openShadowMap()
  await sayFrom(page, 'view', viewAt(100, 100))

  expect(streets.buildings).toHaveBeenCalledTimes(1)
})

test('a late answer for an earlier view does not replace the present buildings', async () => {
  const { page, streets } = await openShadowMap({ features: [] })
  const slowly = () => new Promise((resolve) => setTimeout(resolve, 3000, [UNMEASURED]))
  streets.buildings.mockImplementationOnce(slowly)
  await sayFrom(page, 'view', viewAt(2000, 0))
  streets.features = [TOWER]
  await sayFrom(page, 'view', viewAt(4000, 0))
  await passTime(3000)

  expect(page.scene.buildings).toEqual([TOWER])
})

test('it warns when hills hide a sun that the buildings would not', async () => {
  await openShadowMap({ api: fakeApi({ terrain: DEEP_GORGE }) })

  expect(screen.getByText('At the pin, the sun is behind the hills.')).toBeOnTheScreen()
})
