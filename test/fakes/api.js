import { distanceM } from '../../utils/places/geometry'
import { TOWNS } from '../fixtures/places'
import { GREAT_80, steadyHours } from '../fixtures/skies'

/** A backend with the same `sky` and `terrain` everywhere. Its options can be changed as it runs. */
export function fakeApi({ sky = GREAT_80, terrain = null, isOnline = true } = {}) {
  const call = (answer) =>
    jest.fn(async (...args) => {
      if (!api.isOnline) throw new Error('Network Error')
      return answer(...args)
    })

  const api = {
    sky,
    terrain,
    isOnline,
    forecast: call(() => ({ fetchedAt: Date.now(), hours: steadyHours(api.sky, Date.now()) })),
    horizon: call(() => api.terrain),
    search: call((text) =>
      TOWNS.filter(({ name }) => name.toLowerCase().startsWith(text.toLowerCase()))
    ),
    nearestTown: call(
      (place) => TOWNS.toSorted((a, b) => distanceM(place, a) - distanceM(place, b))[0]
    ),
    credits: call(() => [
      {
        subject: 'weather',
        name: 'Test Weather',
        licence: 'CC BY 4.0',
        url: 'https://weather.example',
      },
    ]),
  }
  return api
}
