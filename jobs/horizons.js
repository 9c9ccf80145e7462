import askForEach from './askForEach'
import { recordHorizons, useHorizons } from '../stores/horizons'
import { positionKey } from '../utils/places/geometry'
import { DAY_MS } from '../utils/time/units'

// Hills stay put, but the backend may gain terrain where it had none.
const ASK_AGAIN_MS = DAY_MS

function needsHorizon(place) {
  const entry = useHorizons.getState().byKey[positionKey(place)]
  return !entry || (!entry.horizon && Date.now() - entry.fetchedAt > ASK_AGAIN_MS)
}

export async function fetchMissingHorizons({ api }, places) {
  const { answered } = await askForEach(places.filter(needsHorizon), api.horizon)
  if (answered.length === 0) return

  recordHorizons(
    answered.map(({ place, answer }) => ({ place, horizon: answer })),
    Date.now()
  )
}
