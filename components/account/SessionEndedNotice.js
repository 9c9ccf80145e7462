import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { selectHasSessionEnded, useAccount } from '../../stores/account'
import Notice from '../Notice'

/** For the Journal, where someone who never opens Settings would think that it still syncs. */
export default function SessionEndedNotice() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasSessionEnded = useAccount(selectHasSessionEnded)
  if (!hasSessionEnded) return null

  const action = { label: t('account.signInAgain'), onPress: () => navigation.navigate('SignIn') }
  return <Notice icon='cloud-offline' message={t('account.sessionEnded')} action={action} />
}
