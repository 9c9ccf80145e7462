import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { spacing } from '../components/theme'

/** What a screen's ScrollView or FlatList needs: margins, room for the home bar, taps past a keyboard. */
export default function usePageProps() {
  const insets = useSafeAreaInsets()
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      gap: spacing.gap,
      paddingHorizontal: spacing.page,
      paddingBottom: spacing.page + (isAboveTabBar ? 0 : insets.bottom),
    },
  }
}
