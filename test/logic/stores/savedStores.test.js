import AsyncStorage from '@react-native-async-storage/async-storage'

import { refreshForecasts } from '../../../jobs/forecasts'
import { loadStores } from '../../../stores'
import createSavedStore from '../../../stores/createSavedStore'
import { useForecasts } from '../../../stores/forecasts'
import { usePlaces } from '../../../stores/places'
import { fakeApi } from '../../fakes/api'
import { asSpot, LONDON } from '../../fixtures/places'

const spots = (count) =>
  Array.from({ length: count }, (_, number) =>
    asSpot({ ...LONDON, name: `${number}`, lat: number / 5 })
  )

test('an older version goes through each later migration in turn', async () => {
  await AsyncStorage.setItem(
    'rimlight.example',
    JSON.stringify({ version: 1, state: { steps: [1] } })
  )
  const addStep =
    (step) =>
    ({ steps }) => ({ steps: [...steps, step] })
  const store = createSavedStore({
    name: 'example',
    version: 3,
    initial: { steps: [] },
    migrations: { 2: addStep(2), 3: addStep(3) },
  })
  await store.persist.rehydrate()

  expect(store.getState().steps).toEqual([1, 2, 3])
})

test.each([
  ['damaged', '{"state":{"spo'],
  ['from a newer version', '{"state":{"spots":[]},"version":2}'],
])('places that are %s stop the start and are left as they were', async (_, saved) => {
  await AsyncStorage.setItem('rimlight.places', saved)
  await usePlaces.persist.rehydrate()

  await expect(loadStores()).rejects.toThrow('Could not read rimlight.places')
  expect(await AsyncStorage.getItem('rimlight.places')).toBe(saved)
})

test('damaged forecasts do not stop the start', async () => {
  await AsyncStorage.setItem('rimlight.forecasts', '{"state":{"by')
  await useForecasts.persist.rehydrate()

  await expect(loadStores()).resolves.toBeUndefined()
})

test("the forecasts of 200 Spots fit in one of Android's 2 MB values", async () => {
  usePlaces.setState({ spots: spots(200) })
  await refreshForecasts({ api: fakeApi() }, spots(200))

  expect((await AsyncStorage.getItem('rimlight.forecasts')).length).toBeLessThan(1600000)
})

test('forecasts of places that were only looked at do not pile up', async () => {
  await refreshForecasts({ api: fakeApi() }, spots(40))

  expect(Object.keys(useForecasts.getState().byKey)).toHaveLength(12)
})

test('the screens and the background task share one read when they start together', async () => {
  const first = loadStores()

  expect(loadStores()).toBe(first)
  await first
})
