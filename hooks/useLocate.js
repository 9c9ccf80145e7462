import { useTranslation } from 'react-i18next'

import useServices from './useServices'
import useSettingsAction from './useSettingsAction'
import { locateHere } from '../jobs/places'
import { useLocating } from '../stores/locating'
import { showPlace, usePlaces } from '../stores/places'
import { showToast } from '../stores/toast'

/** "Use my location": asks if need be, then shows Here, or says what stands in the way. */
export default function useLocate() {
  const { t } = useTranslation()
  const services = useServices()
  const openSettings = useSettingsAction()
  const { isLocating } = useLocating()

  async function locate() {
    if ((await services.location.requestPermission()) !== 'granted') {
      showToast({ message: t('common.locationOff'), action: openSettings })
      return
    }

    const status = await locateHere(services)
    if (status === 'ok') showPlace(usePlaces.getState().here)
    else showToast({ message: t('common.noFix') })
  }

  return { locate, isLocating }
}
