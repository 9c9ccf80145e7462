import { useMemo } from 'react'

import { useForecasts } from '../stores/forecasts'
import { useHorizons } from '../stores/horizons'
import { usePlaces } from '../stores/places'
import { siteOf } from '../stores/sites'

/** Every Spot with its forecast and horizon. */
export default function useSpotSites() {
  const spots = usePlaces((places) => places.spots)
  const forecasts = useForecasts(({ byKey }) => byKey)
  const horizons = useHorizons(({ byKey }) => byKey)

  return useMemo(
    () => spots.map((spot) => siteOf(spot, forecasts, horizons)),
    [spots, forecasts, horizons]
  )
}
