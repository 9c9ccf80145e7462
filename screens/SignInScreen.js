import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import CodeStep from '../components/account/CodeStep'
import EmailStep from '../components/account/EmailStep'
import Page from '../components/Page'
import Screen from '../components/Screen'
import { useAccount } from '../stores/account'

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation()
  const { userId, email: lastEmail } = useAccount()
  const [typed, setTyped] = useState(lastEmail ?? '')
  const [sentTo, setSentTo] = useState(null)

  useEffect(() => {
    if (userId) navigation.goBack()
  }, [userId, navigation])

  return (
    <Screen title={t('account.signInTitle')} exit='back'>
      <Page>
        {sentTo ? (
          <CodeStep email={sentTo} onChangeEmail={() => setSentTo(null)} />
        ) : (
          <EmailStep typed={typed} onType={setTyped} onSent={setSentTo} />
        )}
      </Page>
    </Screen>
  )
}
