import { useWindowDimensions, View } from 'react-native'

import RidgeDrawing from '../svg/RidgeDrawing'
import Text from '../Text'
import { colors } from '../theme'

// On a shorter phone the drawing would push the field under the keyboard.
const ROOMY_HEIGHT_PX = 740

export default function StepIntro({ icon, title, message }) {
  const { height } = useWindowDimensions()

  return (
    <View className='items-center gap-2 px-2 pb-3 pt-1'>
      {height >= ROOMY_HEIGHT_PX && (
        <View className='pb-2'>
          <RidgeDrawing icon={icon} size={96} />
        </View>
      )}
      <Text variant='heading' role='heading' className='text-center'>
        {title}
      </Text>
      <Text color={colors.muted} className='max-w-full text-center'>
        {message}
      </Text>
    </View>
  )
}
