import { useTranslation } from 'react-i18next'

import StepIntro from './StepIntro'
import useAttempt from '../../hooks/useAttempt'
import useServices from '../../hooks/useServices'
import { readEmail } from '../../utils/account/credentials'
import Button from '../Button'
import Field from '../Field'

export default function EmailStep({ typed, onType, onSent }) {
  const { t, i18n } = useTranslation()
  const { accountApi } = useServices()
  const { isBusy, problem, setProblem, attempt } = useAttempt()

  function type(text) {
    setProblem(null)
    onType(text)
  }

  function sendCode() {
    const email = readEmail(typed)
    if (!email) return setProblem('badEmail')
    attempt(async () => {
      await accountApi.sendCode(email, i18n.language)
      onSent(email)
    })
  }

  return (
    <>
      <StepIntro
        icon='cloud'
        title={t('account.emailStep.title')}
        message={t('account.emailStep.message')}
      />
      <Field
        label={t('account.emailStep.label')}
        placeholder={t('account.emailStep.example')}
        hint={t('account.emailStep.hint')}
        error={problem && t(`account.problem.${problem}`)}
        value={typed}
        onChangeText={type}
        onSubmitEditing={sendCode}
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='send'
        autoFocus
      />
      <Button
        label={t('account.emailStep.send')}
        isBusy={isBusy}
        onPress={sendCode}
        className='mt-1'
      />
    </>
  )
}
