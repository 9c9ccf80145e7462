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

// Half a frame. After this much work, taps and drawing get a turn.
const SLICE_MS = 8

function pauseBetweenSlices() {
  let sliceStart = Date.now()

  return async function pause() {
    if (Date.now() - sliceStart < SLICE_MS) return
    await new Promise((resolve) => setTimeout(resolve))
    sliceStart = Date.now()
  }
}

/** Brings up to date what widgets, voice, the live countdown and the watch read. */
export const publishGlance = oneAtATime(async ({ glance }) => {
  const inputs = {
    sites: selectSavedPlaces(usePlaces.getState()).map((place) => siteOf(place)),
    now: Date.now(),
    format: currentFormat(),
    deviceZone: useDevice.getState().timezone,
    entitlement: useEntitlement.getState(),
    autoCountdown: useSettings.getState().autoCountdown,
  }
  await glance.announce(await writeGlance(glance, inputs, pauseBetweenSlices()))
  countGlanceUpdate()
})

export function watchGlance(services) {
  const stores = [usePlaces, useForecasts, useHorizons, useSettings, useEntitlement]
  return runOnChange(stores, () => publishGlance(services))
}
