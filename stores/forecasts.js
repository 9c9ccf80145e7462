import createSavedStore from './createSavedStore'
import keepUseful from './keepUseful'
import { selectAllPlaces, usePlaces } from './places'
import { forecastFor, forecastKey } from '../utils/sky/forecast'

export const useForecasts = createSavedStore({
  name: 'forecasts',
  version: 1,
  initial: { byKey: {} },
})

/** Keeps the new forecasts, and marks as old the ones that `failedPlaces` will go on showing. */
export function recordForecasts(forecasts, failedPlaces = []) {
  const byKey = { ...useForecasts.getState().byKey }

  for (const place of failedPlaces) {
    const shown = forecastFor(byKey, place)
    if (shown) byKey[forecastKey(shown)] = { ...shown, hasFailed: true }
  }
  for (const forecast of forecasts) byKey[forecastKey(forecast)] = forecast

  const keysInUse = selectAllPlaces(usePlaces.getState()).map(forecastKey)
  useForecasts.setState({ byKey: keepUseful(byKey, keysInUse) })
}
