import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import FadeUp from './FadeUp'
import Text from './Text'
import { colors, spacing, TAB_BAR_PX } from './theme'
import Touchable from './Touchable'
import { hideToast, useToast } from '../stores/toast'

// Long enough to read two lines, and then to reach for Undo.
const READING_MS = 4000
const ACTING_MS = 7000

/** Shows what `showToast` was last given, just above the tab bar. */
export default function Toast() {
  const { toast } = useToast()
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return undefined

    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(hideToast, toast.action ? ACTING_MS : READING_MS)
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null

  function act() {
    hideToast()
    toast.action.onPress()
  }

  return (
    <View
      className='absolute inset-x-4'
      style={{
        bottom: insets.bottom + TAB_BAR_PX + spacing.gap,
        pointerEvents: toast.action ? 'auto' : 'none',
      }}
    >
      <FadeUp>
        <View className='min-h-[52px] flex-row items-center rounded-control border border-line bg-selected'>
          <Text variant='caption' className='flex-1 px-4 py-2.5'>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable className='min-h-11 max-w-[45%] justify-center pl-2 pr-4' onPress={act}>
              <Text variant='strong' color={colors.action}>
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </FadeUp>
    </View>
  )
}
