import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import useServices from './useServices'
import useSettingsAction from './useSettingsAction'
import { publishGlance } from '../jobs/glance'
import { useClock } from '../stores/clock'
import { setRunningFor, useRunningCountdown } from '../stores/countdown'
import { useGlanceUpdates } from '../stores/glance'
import { changeSettings } from '../stores/settings'
import { showToast } from '../stores/toast'

/** The golden-hour countdown on the lock screen: whose is showing, and how to start and stop it. */
export default function useCountdown() {
  const { t } = useTranslation()
  const services = useServices()
  const { countdown, notifications } = services
  const openSettings = useSettingsAction()
  const { runningFor } = useRunningCountdown()
  const { now } = useClock()
  const updates = useGlanceUpdates(({ count }) => count)

  // The system starts and ends countdowns too, without telling the app.
  useEffect(() => {
    countdown.runningFor().then(setRunningFor)
  }, [countdown, now, updates])

  function showRefusal() {
    showToast({ message: t('glance.texts.countdownRefused'), action: openSettings })
  }

  // On Android the countdown is a notification.
  async function isAllowed() {
    return Platform.OS !== 'android' || (await notifications.requestPermission()) === 'granted'
  }

  async function start(placeId) {
    // A Spot that was saved a moment ago may not be in the glance yet.
    await publishGlance(services)
    const outcome = (await isAllowed()) ? await countdown.start(placeId) : 'refused'

    if (outcome === 'started') setRunningFor(placeId)
    if (outcome === 'refused') showRefusal()
    if (outcome === 'none') showToast({ message: t('glance.texts.noCountdown') })
    return outcome === 'started'
  }

  async function stop() {
    await countdown.stop()
    setRunningFor(null)
  }

  async function setAutomatic(autoCountdown) {
    if (autoCountdown && !(await isAllowed())) showRefusal()
    else changeSettings({ autoCountdown })
  }

  return { runningFor, start, stop, setAutomatic }
}
