import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import DeleteAccountRow from './DeleteAccountRow'
import SignInRows from './SignInRows'
import SyncStateRow from './SyncStateRow'
import useServices from '../../hooks/useServices'
import { signOut, switchSyncOn } from '../../jobs/account'
import { disableSync, useAccount } from '../../stores/account'
import { showToast } from '../../stores/toast'
import ListRow from '../ListRow'
import RowGroup from '../RowGroup'
import Toggle from '../Toggle'

export default function AccountRows() {
  const { t } = useTranslation()
  const services = useServices()
  const { userId, email, syncEnabled } = useAccount()
  if (!userId) return <SignInRows />

  function signOutAndSaySo() {
    showToast({ message: t('account.signedOut') })
    signOut(services)
  }

  return (
    <>
      <RowGroup title={t('account.title')}>
        <ListRow
          icon='cloud'
          label={t('account.sync')}
          detail={!syncEnabled && t('account.syncOff')}
        >
          <Toggle
            label={t('account.sync')}
            isOn={syncEnabled}
            onChange={(isOn) => (isOn ? switchSyncOn(services) : disableSync())}
          />
        </ListRow>
        {syncEnabled && <SyncStateRow />}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon='log-out'
          label={t('account.signOut')}
          detail={email}
          onPress={signOutAndSaySo}
        >
          {/* It opens no screen, so it has no chevron. */}
          <View />
        </ListRow>
        <DeleteAccountRow />
      </RowGroup>
    </>
  )
}
