import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { recordSignOut, selectHasSessionEnded, useAccount } from '../../stores/account'
import ListRow from '../ListRow'
import RowGroup from '../RowGroup'
import { colors } from '../theme'

export default function SignInRows() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasSessionEnded = useAccount(selectHasSessionEnded)
  const openSignIn = () => navigation.navigate('SignIn')

  if (hasSessionEnded) {
    return (
      <RowGroup title={t('account.title')}>
        <ListRow
          icon='alert-circle'
          iconColor={colors.action}
          label={t('account.signInAgain')}
          detail={t('account.sessionEnded')}
          onPress={openSignIn}
        />
        <ListRow icon='log-out' label={t('account.staySignedOut')} onPress={recordSignOut} />
      </RowGroup>
    )
  }

  return (
    <RowGroup title={t('account.title')} note={t('account.signedOutNote')}>
      <ListRow
        icon='cloud'
        label={t('account.signIn')}
        detail={t('account.signInDetail')}
        onPress={openSignIn}
      />
    </RowGroup>
  )
}
