import { useMemo } from 'react'

import { alertSites } from '../stores/alertInputs'
import { useClock } from '../stores/clock'
import { useDevice } from '../stores/device'
import { useForecasts } from '../stores/forecasts'
import { useHorizons } from '../stores/horizons'
import { usePlaces } from '../stores/places'
import { useRules } from '../stores/rules'

/** What `planAlerts` takes, kept up to date. */
export default function useAlertInputs() {
  const saved = useRules()
  const places = usePlaces()
  const forecasts = useForecasts(({ byKey }) => byKey)
  const horizons = useHorizons(({ byKey }) => byKey)
  const deviceZone = useDevice(({ timezone }) => timezone)
  const { now } = useClock()

  return useMemo(() => {
    const sites = alertSites({ places, forecasts, horizons, deviceZone, now })
    return { ...saved, sites, deviceZone, now }
  }, [saved, places, forecasts, horizons, deviceZone, now])
}
