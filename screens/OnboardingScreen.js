import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '../components/Button'
import ExampleAlert from '../components/onboarding/ExampleAlert'
import OnboardingStep from '../components/onboarding/OnboardingStep'
import useServices from '../hooks/useServices'
import { locateHere } from '../jobs/places'
import { usePlaces } from '../stores/places'
import { changeSettings } from '../stores/settings'

const finish = () => changeSettings({ isOnboarded: true })

export default function OnboardingScreen({ navigation }) {
  const { t } = useTranslation()
  const services = useServices()
  const hasSearched = usePlaces(({ recents }) => recents.length > 0)
  const [hasAnswered, setHasAnswered] = useState(false)

  async function allowLocation() {
    await services.location.requestPermission()
    // The fix can arrive while the user reads the next question.
    locateHere(services)
    setHasAnswered(true)
  }

  if (!hasAnswered && !hasSearched) {
    return (
      <OnboardingStep
        title={t('onboarding.location.title')}
        message={t('onboarding.location.message')}
      >
        <Button icon='navigate' label={t('onboarding.allow')} onPress={allowLocation} />
        <Button
          kind='second'
          label={t('onboarding.searchInstead')}
          onPress={() => navigation.navigate('Search')}
        />
        <Button kind='quiet' label={t('onboarding.later')} onPress={() => setHasAnswered(true)} />
      </OnboardingStep>
    )
  }

  return (
    <OnboardingStep
      title={t('onboarding.notifications.title')}
      message={t('onboarding.notifications.message')}
      inset={<ExampleAlert />}
    >
      <Button
        icon='notifications'
        label={t('onboarding.allowNotifications')}
        onPress={() => services.notifications.requestPermission().finally(finish)}
      />
      <Button kind='quiet' label={t('onboarding.later')} onPress={finish} />
    </OnboardingStep>
  )
}
