import './global.css'

import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { ErrorBoundary } from 'react-error-boundary'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { colors } from './components/theme'
import useLanguage from './hooks/useLanguage'
import { ServicesContext } from './hooks/useServices'
import useStartup from './hooks/useStartup'
import i18n from './localization/i18n'
import Navigator from './navigation/Navigator'
import ErrorScreen from './screens/ErrorScreen'

SplashScreen.preventAutoHideAsync()

function Startup() {
  useLanguage()
  return useStartup() ? <Navigator /> : null
}

export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ground }}>
          <SafeAreaProvider>
            <StatusBar style='light' />
            <ErrorBoundary FallbackComponent={ErrorScreen}>
              <Startup />
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  )
}
