import { View } from 'react-native'

import RidgeDrawing from './svg/RidgeDrawing'
import Text from './Text'
import { colors } from './theme'

/** A drawing, a few words and, as children, what to do next. `icon` rises in place of the sun. */
export default function EmptyState({ icon, title, message, children }) {
  return (
    <View className='grow items-center justify-center gap-2 px-4 py-6'>
      <RidgeDrawing icon={icon} />
      <Text variant='heading' role='heading' className='pt-4 text-center'>
        {title}
      </Text>
      <Text color={colors.muted} className='max-w-[320px] text-center'>
        {message}
      </Text>
      {children && <View className='w-full max-w-[320px] gap-2.5 pt-4'>{children}</View>}
    </View>
  )
}
