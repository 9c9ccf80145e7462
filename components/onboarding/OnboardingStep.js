import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import FadeUp from '../FadeUp'
import Landscape from '../svg/Landscape'
import Text from '../Text'
import { colors, spacing } from '../theme'

// The picture gives way to the words on a small phone, down to this share of the screen.
const SMALLEST_PICTURE_SHARE = 0.26

/** One question of the welcome: a picture with an optional `inset`, a few words, and the choices. */
export default function OnboardingStep({ title, message, inset, children }) {
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()

  return (
    <ScrollView className='bg-ground' contentContainerStyle={{ flexGrow: 1 }} bounces={false}>
      <View
        className='grow justify-center px-6'
        style={{ minHeight: height * SMALLEST_PICTURE_SHARE, paddingTop: insets.top }}
      >
        <Landscape />
        {inset}
      </View>
      <FadeUp key={title}>
        <View className='gap-2.5 px-6' style={{ paddingBottom: insets.bottom + spacing.page }}>
          <Text variant='title' role='heading'>
            {title}
          </Text>
          <Text color={colors.muted} className='pb-3'>
            {message}
          </Text>
          {children}
        </View>
      </FadeUp>
    </ScrollView>
  )
}
