import { View } from 'react-native'

import Text from '../Text'
import { colors } from '../theme'

/** The frame that Today's big figure sits in. Its height is steady, so the arc does not jump. */
export default function Headline({ label, detail, children }) {
  return (
    <View accessible className='items-center'>
      <Text variant='label' color={colors.sunlight} className='text-center'>
        {label}
      </Text>
      <View className='min-h-[84px] justify-center'>{children}</View>
      <Text color={colors.soft} className='text-center'>
        {detail}
      </Text>
    </View>
  )
}
