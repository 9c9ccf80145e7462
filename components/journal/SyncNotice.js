import { useTranslation } from 'react-i18next'

import useServices from '../../hooks/useServices'
import { retrySync } from '../../jobs/sync'
import Notice from '../Notice'
import { colors } from '../theme'

/** For an entry whose sync has failed. Trying again cannot help a photo that is too large. */
export default function SyncNotice({ entry }) {
  const { t } = useTranslation()
  const services = useServices()

  if (entry.isTooLarge) return <Notice color={colors.danger} message={t('journal.sync.tooLarge')} />

  return (
    <Notice
      color={colors.danger}
      message={t('journal.sync.failedMessage')}
      action={{ label: t('common.retry'), onPress: () => retrySync(services, entry.id) }}
    />
  )
}
