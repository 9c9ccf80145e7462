import pMap from 'p-map'

import { applyCorrection, registerForCorrections } from './corrections'
import oneAtATime from './oneAtATime'
import reportFailure from './reportFailure'
import runOnChange from './runOnChange'
import { currentAlertInputs } from '../stores/alertInputs'
import { setAlertStatus } from '../stores/alertStatus'
import { useDevice } from '../stores/device'
import { useForecasts } from '../stores/forecasts'
import { useHorizons } from '../stores/horizons'
import { usePlaces } from '../stores/places'
import { currentFormat } from '../stores/preferences'
import { recordAway, recordScheduled, useRules } from '../stores/rules'
import { useSettings } from '../stores/settings'
import { changesBetween } from '../utils/alerts/changes'
import { deliveriesOf } from '../utils/alerts/deliveries'
import { messagesOf } from '../utils/alerts/messages'
import { planAlerts } from '../utils/alerts/plan'
import { hasLeftHere } from '../utils/alerts/travel'

const INPUT_STORES = [useRules, usePlaces, useForecasts, useHorizons, useSettings, useDevice]

// The nearest alerts are safe first, and one that the system refuses does not cost the rest.
const IN_ORDER = { concurrency: 1, stopOnError: false }

function planMessages(permission, now) {
  recordAway(hasLeftHere(usePlaces.getState(), useDevice.getState().timezone, now), now)

  const inputs = currentAlertInputs(now)
  const plan = planAlerts(permission === 'granted' ? inputs : { ...inputs, rules: [] })
  recordScheduled(plan.alerts, now)
  return messagesOf(plan, inputs.deviceZone, currentFormat())
}

// It starts from the system's own list, so it also mends whatever an interrupted run left behind.
async function makeMatch(system, wanted) {
  const { toCancel, toSchedule } = changesBetween(await system.list(), wanted, Date.now())
  await pMap(toCancel, (id) => system.cancel(id), IN_ORDER)
  await pMap(toSchedule, (message) => system.schedule(message), IN_ORDER)
}

async function matchSystemToPlan({ notifications, alarms }) {
  const { t } = currentFormat()
  await notifications.nameChannels({ alerts: t('tabs.alerts'), alarms: t('alerts.alarm.backup') })
  const permission = await notifications.getPermission()
  const alarmAccess = await alarms.getAccess()
  setAlertStatus({ permission, alarmAccess })

  const { toRing, toNotify } = deliveriesOf(planMessages(permission, Date.now()), alarmAccess, t)
  const steps = [() => makeMatch(alarms, toRing), () => makeMatch(notifications, toNotify)]
  await pMap(steps, (step) => step(), IN_ORDER)
}

/** Makes the system's notifications and alarms match the rules. Alerts shows a failure, with a retry. */
export const scheduleAlerts = oneAtATime(async (services) => {
  try {
    await matchSystemToPlan(services)
    setAlertStatus({ hasFailed: false })
  } catch (error) {
    reportFailure(error)
    setAlertStatus({ hasFailed: true })
  }
})

/** Follows every change that could move or reword an alert, the backend's corrections among them. */
export function watchAlerts(services) {
  const stops = [
    runOnChange(INPUT_STORES, () => scheduleAlerts(services)),
    runOnChange(INPUT_STORES, () => registerForCorrections(services)),
    services.push.onCorrection(applyCorrection),
    services.push.unregister,
  ]
  registerForCorrections(services).catch(reportFailure)
  return () => stops.forEach((stop) => stop())
}
