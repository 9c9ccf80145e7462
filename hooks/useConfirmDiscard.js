import { useTranslation } from 'react-i18next'

import useServices from './useServices'

/** Gives a function that asks whether to throw away unsaved changes. */
export default function useConfirmDiscard() {
  const { t } = useTranslation()
  const { dialogs } = useServices()

  return () =>
    dialogs.confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    })
}
