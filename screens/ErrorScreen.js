import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '../components/Button'
import EmptyState from '../components/EmptyState'
import Page from '../components/Page'

/** Shown in place of a crash. */
export default function ErrorScreen({ resetErrorBoundary }) {
  const { t } = useTranslation()

  useEffect(() => {
    SplashScreen.hide()
  }, [])

  return (
    <Page>
      <EmptyState icon='cloud' title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Page>
  )
}
