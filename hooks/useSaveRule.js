import useServices from './useServices'
import { scheduleAlerts } from '../jobs/alerts'
import { saveRule } from '../stores/rules'

/** Gives a function that saves a rule, then asks for any permission that it needs and lacks. */
export default function useSaveRule() {
  const services = useServices()
  const { notifications, alarms } = services

  return async function save(rule) {
    saveRule(rule)

    await notifications.requestPermission()
    if (rule.isAlarm && (await alarms.getAccess()) === 'undetermined') await alarms.requestAccess()
    await scheduleAlerts(services)
  }
}
