import { View } from 'react-native'

import Text from '../Text'
import { colors } from '../theme'

// Roomier than any label, so that one can be centred without being measured.
const BOX = { width: 160, height: 40 }

/** A few words on a drawing, centred on `x` and `y`. */
export default function ChartLabel({ x, y, color = colors.soft, ...props }) {
  return (
    <View
      className='absolute items-center justify-center'
      style={{ left: x - BOX.width / 2, top: y - BOX.height / 2, ...BOX }}
    >
      <Text variant='tag' color={color} maxFontSizeMultiplier={1.15} {...props} />
    </View>
  )
}
