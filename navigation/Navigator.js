import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import * as SplashScreen from 'expo-splash-screen'
import { useMemo } from 'react'

import linking from './linking'
import Screens from './Screens'
import { colors } from '../components/theme'
import Toast from '../components/Toast'
import useClockTicks from '../hooks/useClockTicks'
import useJobs from '../hooks/useJobs'
import useSaveFailureToast from '../hooks/useSaveFailureToast'
import useServices from '../hooks/useServices'

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.action,
    background: colors.ground,
    card: colors.ground,
    border: colors.hairline,
  },
}

/** The running app. It is rendered only once the stores have loaded. */
export default function Navigator() {
  const { links } = useServices()
  const linkingOptions = useMemo(() => linking(links), [links])
  useClockTicks()
  useJobs()
  useSaveFailureToast()

  return (
    <NavigationContainer theme={THEME} linking={linkingOptions} onReady={SplashScreen.hide}>
      <BottomSheetModalProvider>
        <Screens />
      </BottomSheetModalProvider>
      <Toast />
    </NavigationContainer>
  )
}
