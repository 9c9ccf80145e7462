import { ActivityIndicator } from 'react-native'

import useAttempt from '../../hooks/useAttempt'
import useFormat from '../../hooks/useFormat'
import useJournal from '../../hooks/useJournal'
import useServices from '../../hooks/useServices'
import { retrySync } from '../../jobs/sync'
import { useAccount } from '../../stores/account'
import { useClock } from '../../stores/clock'
import { useDevice } from '../../stores/device'
import { syncSummary } from '../../utils/sync/summary'
import { dateAt, wallClock } from '../../utils/time/zones'
import Icon from '../Icon'
import ListRow from '../ListRow'
import { colors } from '../theme'

const LOOKS = {
  starting: { icon: 'cloud-upload', color: colors.muted },
  syncing: { icon: 'cloud-upload', color: colors.muted },
  upToDate: { icon: 'checkmark-circle', color: colors.on },
  pending: { icon: 'cloud-offline', color: colors.action, hasAdvice: true },
  storage: { icon: 'alert-circle', color: colors.danger, hasAdvice: true },
  failed: { icon: 'alert-circle', color: colors.danger, hasAdvice: true },
  tooLarge: { icon: 'alert-circle', color: colors.danger },
}

function lastSyncText(format, syncedAt, now, timezone) {
  const wall = wallClock(syncedAt, timezone)
  const day = format.day(wall.date, dateAt(now, timezone))
  return format.t('account.lastSync', { day, time: format.clock(wall) })
}

/** Says how sync stands. A tap syncs at once, and retries whatever has failed. */
export default function SyncStateRow() {
  const format = useFormat()
  const { t } = format
  const services = useServices()
  const account = useAccount()
  const timezone = useDevice((device) => device.timezone)
  const now = useClock((clock) => clock.now)
  const { isBusy, attempt } = useAttempt()
  const { state, count } = syncSummary(useJournal().entries, account)

  const { icon, color, hasAdvice } = LOOKS[state]
  const advice = hasAdvice && t(`account.advice.${state}`)
  const age = state === 'upToDate' && lastSyncText(format, account.syncedAt, now, timezone)

  return (
    <ListRow
      icon={icon}
      iconColor={color}
      label={t(`account.state.${state}`, { count })}
      detail={advice || age}
      accessibilityHint={t('account.syncNow')}
      onPress={() => attempt(() => retrySync(services))}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.muted} />
      ) : (
        <Icon name='refresh' color={colors.muted} />
      )}
    </ListRow>
  )
}
