import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import useServices from './useServices'
import { deleteEntry } from '../jobs/entries'
import { showToast } from '../stores/toast'

/** Gives a function that asks, then leaves the entry's screen and deletes the entry. */
export default function useDeleteEntry(entryId) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const services = useServices()

  return async function askToDelete() {
    const isAgreed = await services.dialogs.confirm({
      title: t('journal.delete.title'),
      message: t('journal.delete.message'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    })
    if (!isAgreed) return

    navigation.goBack()
    await deleteEntry(services, entryId).catch(() =>
      showToast({ message: t('journal.delete.failed') })
    )
  }
}
