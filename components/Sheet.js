import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useLayoutEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import RoundButton from './RoundButton'
import Text from './Text'
import { spacing } from './theme'
import useAndroidBack from '../hooks/useAndroidBack'

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      accessible={false}
    />
  )
}

// The library's own background and handle announce themselves in English.
function Background({ style }) {
  return <View className='rounded-t-[28px] bg-panel' style={style} />
}

function Handle() {
  return <View className='my-2.5 h-1 w-8 self-center rounded-full bg-selected' />
}

/**
 * Slides up when it is rendered. `onClose` should stop rendering it. `onDismiss` is called instead
 * when the user has dragged it away or tapped behind it.
 */
export default function Sheet({ title, onClose, onDismiss = onClose, children, ...props }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const modal = useRef(null)
  const isRendered = useRef(false)

  useLayoutEffect(() => {
    const sheet = modal.current
    isRendered.current = true
    sheet.present()

    return () => {
      isRendered.current = false
      // Without this, a sheet that is closed before it has slid up stays on the screen for good.
      sheet.dismiss()
    }
  }, [])

  useAndroidBack(onClose)

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={() => isRendered.current && onDismiss()}
      // Otherwise VoiceOver reads the whole sheet as a single control.
      accessible={false}
      stackBehavior='push'
      topInset={insets.top + spacing.gap}
      keyboardBlurBehavior='restore'
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      {...props}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
        <View
          className='gap-3 px-4'
          style={{ paddingBottom: insets.bottom + spacing.page }}
          aria-modal
        >
          <View className='flex-row items-center gap-3'>
            <Text variant='heading' role='heading' className='flex-1 px-1'>
              {title}
            </Text>
            <RoundButton icon='close' label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}
