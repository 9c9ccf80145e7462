import { create } from 'zustand'

import { forecastKey } from '../utils/sky/forecast'

/** How the last request for each forecast stands, by its key: 'loading', 'done' or 'failed'. */
export const useForecastRequests = create(() => ({}))

export function markForecastRequests(places, status) {
  useForecastRequests.setState(
    Object.fromEntries(places.map((place) => [forecastKey(place), status]))
  )
}
