import { useDevice } from './device'
import { useForecasts } from './forecasts'
import { useHorizons } from './horizons'
import { selectSavedPlaces, usePlaces } from './places'
import { useRules } from './rules'
import { siteOf } from './sites'
import { hasLeftHere } from '../utils/alerts/travel'
import { HERE_ID } from '../utils/places/place'

/** The sites that a rule can follow, by id. Here gets an `awayZone` once the phone has left it. */
export function alertSites({ places, forecasts, horizons, deviceZone, now }) {
  const sites = Object.fromEntries(
    selectSavedPlaces(places).map((place) => [place.id, siteOf(place, forecasts, horizons)])
  )
  if (hasLeftHere(places, deviceZone, now)) {
    sites[HERE_ID] = { ...sites[HERE_ID], awayZone: deviceZone }
  }
  return sites
}

/** What `planAlerts` takes. This is `useAlertInputs` for code that runs with no screen. */
export function currentAlertInputs(now) {
  const deviceZone = useDevice.getState().timezone
  const sites = alertSites({
    places: usePlaces.getState(),
    forecasts: useForecasts.getState().byKey,
    horizons: useHorizons.getState().byKey,
    deviceZone,
    now,
  })
  return { ...useRules.getState(), sites, deviceZone, now }
}
