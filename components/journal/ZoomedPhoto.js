import { Zoomable } from '@likashefqet/react-native-image-zoom'
import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import { Modal, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import RoundButton from '../RoundButton'
import { colors } from '../theme'

/** A photo alone on the screen, to pinch or double-tap. */
export default function ZoomedPhoto({ uri, onClose }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()

  return (
    <Modal animationType='fade' backdropColor={colors.ground} onRequestClose={onClose}>
      {/* On Android a Modal is a window of its own, out of reach of the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ground }}>
        <Zoomable isDoubleTapEnabled>
          <Image
            source={{ uri }}
            style={{ flex: 1 }}
            contentFit='contain'
            cachePolicy='none'
            allowDownscaling={false}
            accessible
            accessibilityLabel={t('journal.entry.photo')}
          />
        </Zoomable>
        <View className='absolute left-4' style={{ top: insets.top + 8 }}>
          <RoundButton icon='close' label={t('common.close')} onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  )
}
