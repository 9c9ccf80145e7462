import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { spacing } from './theme'

/** Keeps a screen's main action in reach under its page, and clear of the home bar. */
export default function Footer({ children }) {
  const insets = useSafeAreaInsets()

  return (
    <View
      className='gap-2 border-t border-line px-4 pt-2.5'
      style={{ paddingBottom: Math.max(insets.bottom, spacing.gap) }}
    >
      {children}
    </View>
  )
}
