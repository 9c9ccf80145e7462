import { useTranslation } from 'react-i18next'

import useServices from './useServices'
import useSettingsAction from './useSettingsAction'
import { scheduleAlerts } from '../jobs/alerts'
import { saveRule } from '../stores/rules'
import { showToast } from '../stores/toast'

/**
 * Gives a function that saves a rule, then asks for any permission that it needs and lacks.
 * `withToast` is for a screen other than Alerts, where nothing else would show the outcome.
 */
export default function useSaveRule() {
  const { t } = useTranslation()
  const services = useServices()
  const { notifications, alarms } = services
  const openSettings = useSettingsAction()

  function toastFor(permission) {
    if (permission === 'granted') return { message: t('alerts.saved') }
    return { message: t('alerts.banner.notificationsOff'), action: openSettings }
  }

  return async function save(rule, { withToast = false } = {}) {
    saveRule(rule)

    const permission = await notifications.requestPermission()
    if (rule.isAlarm && (await alarms.getAccess()) === 'undetermined') await alarms.requestAccess()
    await scheduleAlerts(services)
    if (withToast) showToast(toastFor(permission))
  }
}
