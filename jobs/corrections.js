import { currentAlertInputs } from '../stores/alertInputs'
import { recordForecasts, useForecasts } from '../stores/forecasts'
import { correctedForecast, watchedPlaces } from '../utils/alerts/corrections'
import { forecastFor } from '../utils/sky/forecast'

/** Tells the backend which scores the alerts rest on. With no alerts, there is no connection. */
export async function registerForCorrections({ push }) {
  const places = watchedPlaces(currentAlertInputs(Date.now()))
  if (places.length > 0) push.register(places)
  else push.unregister()
}

/** Puts a correction into the stored forecast, which the alerts, Today and the glance all follow. */
export function applyCorrection(correction) {
  const held = forecastFor(useForecasts.getState().byKey, correction)
  const isOvertaken = held && held.fetchedAt > correction.fetchedAt
  if (!isOvertaken) recordForecasts([correctedForecast(held, correction)])
}
