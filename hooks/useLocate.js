import { useTranslation } from 'react-i18next'

import useServices from './useServices'
import { locateHere } from '../jobs/places'
import { useLocating } from '../stores/locating'
import { showPlace, usePlaces } from '../stores/places'
import { showToast } from '../stores/toast'

/** "Use my location": asks if need be, then shows Here, or says what stands in the way. */
export default function useLocate() {
  const { t } = useTranslation()
  const services = useServices()
  const { isLocating } = useLocating()

  async function locate() {
    if ((await services.location.requestPermission()) !== 'granted') {
      const action = { label: t('common.openSettings'), onPress: services.links.openSettings }
      showToast({ message: t('common.locationOff'), action })
      return
    }

    const status = await locateHere(services)
    if (status === 'ok') showPlace(usePlaces.getState().here)
    else showToast({ message: t('common.noFix') })
  }

  return { locate, isLocating }
}
