import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { CENTRED_BOX } from './Pinned'
import { angleToward } from '../../utils/ar/projection'
import Icon from '../Icon'
import { colors } from '../theme'

// The arrow goes round a circle this far inside the screen's sides, which clears the controls.
const MARGIN_PX = 48

/** Points the way to the sun while it is off screen. */
export default function SunArrow({ view, direction }) {
  const placement = useAnimatedStyle(() => {
    const angle = view.get() && angleToward(view.get(), direction)
    if (angle === null) return { opacity: 0 }

    const { width, height } = view.get().lens
    return {
      opacity: 1,
      transform: [
        { translateX: width / 2 },
        { translateY: height / 2 },
        { rotate: `${angle}rad` },
        { translateX: width / 2 - MARGIN_PX },
      ],
    }
  })

  return (
    <Animated.View testID='sun-arrow' style={[CENTRED_BOX, placement]}>
      <View className='h-11 flex-row items-center gap-1 rounded-full bg-action px-3'>
        <Icon name='sunny' size={22} color={colors.ground} />
        <Icon name='arrow-forward' color={colors.ground} />
      </View>
    </Animated.View>
  )
}
