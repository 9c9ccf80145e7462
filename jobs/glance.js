import oneAtATime from './oneAtATime'
import runOnChange from './runOnChange'
import { useDevice } from '../stores/device'
import { useEntitlement } from '../stores/entitlement'
import { useForecasts } from '../stores/forecasts'
import { countGlanceUpdate } from '../stores/glance'
import { useHorizons } from '../stores/horizons'
import { selectSavedPlaces, usePlaces } from '../stores/places'
import { currentFormat } from '../stores/preferences'
import { useSettings } from '../stores/settings'
import { siteOf } from '../stores/sites'
import { writeGlance } from '../utils/glance/write'

/** Brings up to date what widgets, voice, the live countdown and the watch read. */
export const publishGlance = oneAtATime(async ({ glance, turns }) => {
  const inputs = {
    sites: selectSavedPlaces(usePlaces.getState()).map((place) => siteOf(place)),
    now: Date.now(),
    format: currentFormat(),
    deviceZone: useDevice.getState().timezone,
    entitlement: useEntitlement.getState(),
    autoCountdown: useSettings.getState().autoCountdown,
  }
  await writeGlance(glance, inputs, turns.giveWay)
  countGlanceUpdate()
})

export function watchGlance(services) {
  const stores = [usePlaces, useForecasts, useHorizons, useSettings, useEntitlement]
  return runOnChange(stores, () => publishGlance(services))
}
