import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import StepIntro from './StepIntro'
import useAttempt from '../../hooks/useAttempt'
import useServices from '../../hooks/useServices'
import { signIn } from '../../jobs/account'
import { CODE_LIFE_MINUTES, readCode } from '../../utils/account/credentials'
import Button from '../Button'
import Field from '../Field'

export default function CodeStep({ email, onChangeEmail }) {
  const { t, i18n } = useTranslation()
  const services = useServices()
  const [typed, setTyped] = useState('')
  const [isResent, setIsResent] = useState(false)
  const verifying = useAttempt()
  const resending = useAttempt()
  const problem = verifying.problem ?? resending.problem

  function verify(text) {
    const code = readCode(text)
    if (!code) return verifying.setProblem('badCode')
    verifying.attempt(() => signIn(services, email, code))
  }

  function type(text) {
    setTyped(text)
    verifying.setProblem(null)
    resending.setProblem(null)
    if (readCode(text)) verify(text)
  }

  function resend() {
    type('')
    resending.attempt(async () => {
      await services.accountApi.sendCode(email, i18n.language)
      setIsResent(true)
    })
  }

  return (
    <>
      <StepIntro
        icon='mail'
        title={t('account.codeStep.title')}
        message={t('account.codeStep.message', { email })}
      />
      <Field
        label={t('account.codeStep.label')}
        hint={t(`account.codeStep.${isResent ? 'resent' : 'hint'}`, { minutes: CODE_LIFE_MINUTES })}
        error={problem && t(`account.problem.${problem}`)}
        value={typed}
        onChangeText={type}
        onSubmitEditing={() => verify(typed)}
        inputMode='numeric'
        autoComplete='one-time-code'
        autoFocus
      />
      <Button
        label={t('account.signIn')}
        isBusy={verifying.isBusy}
        onPress={() => verify(typed)}
        className='mt-1'
      />
      <Button
        kind='second'
        label={t('account.codeStep.resend')}
        isBusy={resending.isBusy}
        onPress={resend}
      />
      <Button kind='quiet' label={t('account.codeStep.changeEmail')} onPress={onChangeEmail} />
    </>
  )
}
