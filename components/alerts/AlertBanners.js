import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import useLocate from '../../hooks/useLocate'
import useServices from '../../hooks/useServices'
import useSettingsAction from '../../hooks/useSettingsAction'
import { scheduleAlerts } from '../../jobs/alerts'
import { useAlertStatus } from '../../stores/alertStatus'
import { usePlaces } from '../../stores/places'
import { obstaclesTo } from '../../utils/alerts/obstacles'
import Notice from '../Notice'

/** Whatever keeps the alerts from working as they should, each with the step that mends it. */
export default function AlertBanners({ inputs }) {
  const { t } = useTranslation()
  const services = useServices()
  const navigation = useNavigation()
  const hasLocation = usePlaces((places) => places.isHereFromFix)
  const status = useAlertStatus()
  const { locate, isLocating } = useLocate()

  const schedule = () => scheduleAlerts(services)
  const openSettings = useSettingsAction()
  const findPosition = { label: t('common.useLocation'), onPress: locate, isBusy: isLocating }
  const search = { label: t('common.searchPlace'), onPress: () => navigation.navigate('Search') }
  const allowAlarms = {
    label: t('alerts.banner.allowAlarms'),
    onPress: () => services.alarms.requestAccess().then(schedule),
  }
  const actions = {
    notAsked: {
      label: t('onboarding.allowNotifications'),
      onPress: () => services.notifications.requestPermission().then(schedule),
    },
    notificationsOff: openSettings,
    undetermined: allowAlarms,
    denied: openSettings,
    inexact: allowAlarms,
    noFullScreen: allowAlarms,
    away: hasLocation ? findPosition : search,
    noPlace: search,
    failed: { label: t('common.retry'), onPress: schedule },
  }

  return obstaclesTo(inputs, status).map((obstacle) => (
    <Notice key={obstacle} message={t(`alerts.banner.${obstacle}`)} action={actions[obstacle]} />
  ))
}
