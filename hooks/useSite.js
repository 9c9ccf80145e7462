import { useMemo } from 'react'

import { useForecasts } from '../stores/forecasts'
import { horizonFor, useHorizons } from '../stores/horizons'
import { forecastFor } from '../utils/sky/forecast'

/** A place with its forecast and horizon, either of which may be null. */
export default function useSite(place) {
  const forecast = useForecasts(({ byKey }) => forecastFor(byKey, place))
  const horizon = useHorizons(({ byKey }) => horizonFor(byKey, place))
  return useMemo(() => ({ place, forecast, horizon }), [place, forecast, horizon])
}
