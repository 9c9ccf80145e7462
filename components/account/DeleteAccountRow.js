import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import useAttempt from '../../hooks/useAttempt'
import useServices from '../../hooks/useServices'
import { deleteAccount } from '../../jobs/account'
import { showToast } from '../../stores/toast'
import ListRow from '../ListRow'
import { colors } from '../theme'

export default function DeleteAccountRow() {
  const { t } = useTranslation()
  const services = useServices()
  const { isBusy, problem, attempt } = useAttempt()

  async function askAndDelete() {
    const agrees = await services.dialogs.confirm({
      title: t('account.deletion.title'),
      message: t('account.deletion.message'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    })
    if (!agrees) return

    await attempt(async () => {
      await deleteAccount(services)
      showToast({ message: t('account.deletion.done') })
    })
  }

  const failure =
    problem && t('account.deletion.failed', { problem: t(`account.problem.${problem}`) })

  return (
    <ListRow
      icon='trash'
      iconColor={colors.danger}
      label={t('account.deletion.label')}
      labelColor={colors.danger}
      detail={isBusy ? t('account.deletion.working') : failure}
      aria-live='polite'
      disabled={isBusy}
      onPress={askAndDelete}
    >
      {isBusy && <ActivityIndicator color={colors.muted} />}
    </ListRow>
  )
}
