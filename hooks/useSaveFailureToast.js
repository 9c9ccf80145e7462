import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useSaveFailures } from '../stores/saveFailures'
import { showToast } from '../stores/toast'

export default function useSaveFailureToast() {
  const { t } = useTranslation()

  useEffect(
    () => useSaveFailures.subscribe(() => showToast({ message: t('common.saveFailed') })),
    [t]
  )
}
