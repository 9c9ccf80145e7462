import { useForecasts } from './forecasts'
import { horizonFor, useHorizons } from './horizons'
import { forecastFor } from '../utils/sky/forecast'

/** A site is a place with what the phone knows about it: `{ place, forecast, horizon }`. */
export function siteOf(
  place,
  forecasts = useForecasts.getState().byKey,
  horizons = useHorizons.getState().byKey
) {
  return { place, forecast: forecastFor(forecasts, place), horizon: horizonFor(horizons, place) }
}
