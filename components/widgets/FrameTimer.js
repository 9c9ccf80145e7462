import { View } from 'react-native'

import Text from '../Text'
import { colors } from '../theme'
import Ticker from './Ticker'

/** "Golden hour in" over its countdown. Deep in polar day or night, the day that ends it. */
export default function FrameTimer({ frame }) {
  return (
    <View>
      <Text variant='label' color={colors.sunlight}>
        {frame.target ? frame.title : frame.shortTitle}
      </Text>
      {frame.target ? (
        <Ticker variant='figure' target={frame.target} />
      ) : (
        <Text variant='strong'>{frame.detail}</Text>
      )}
    </View>
  )
}
