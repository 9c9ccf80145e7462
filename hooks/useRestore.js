import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import useServices from './useServices'
import { restorePremium } from '../jobs/entitlement'
import { showToast } from '../stores/toast'

/** "Restore purchases": says how it went, and offers a retry if the store could not be reached. */
export default function useRestore() {
  const { t } = useTranslation()
  const services = useServices()
  const [isRestoring, setIsRestoring] = useState(false)

  async function restore() {
    setIsRestoring(true)
    const outcome = await restorePremium(services)
    setIsRestoring(false)
    if (outcome === 'cancelled') return

    const retry = { label: t('common.retry'), onPress: restore }
    showToast({
      message: t(`premium.${outcome}`),
      action: outcome === 'restoreFailed' ? retry : null,
    })
  }

  return { restore, isRestoring }
}
