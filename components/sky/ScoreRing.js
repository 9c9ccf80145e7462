import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'

import useFormat from '../../hooks/useFormat'
import { spokenScoreText } from '../../utils/text/skyText'
import Icon from '../Icon'
import Text from '../Text'
import { colors } from '../theme'
import skyLook from './skyLook'

const AnimatedCircle = Animated.createAnimatedComponent(Circle)
const FILL_MS = 700

/** A sky's score inside a ring that fills to it. With no sky, an empty ring and a dash. */
export default function ScoreRing({ sky, size = 50 }) {
  const format = useFormat()
  const { color, icon } = skyLook(sky)
  const strokeWidth = size / 11
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    fill: 'none',
    strokeWidth,
  }
  const length = 2 * Math.PI * circle.r
  const share = (sky?.score ?? 0) / 100

  const filled = useSharedValue(0)
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - filled.get()) }))
  useEffect(() => {
    filled.set(withTiming(share, { duration: FILL_MS }))
  }, [filled, share])

  return (
    <View
      accessible
      role='img'
      aria-label={spokenScoreText(sky, format)}
      className='items-center justify-center'
      style={{ width: size, height: size }}
    >
      <View className='absolute -rotate-90'>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.line} />
          {sky && (
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeOpacity={icon ? 0.5 : 1}
              strokeLinecap='round'
              strokeDasharray={[length, length]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      <Text
        variant='heading'
        color={sky && !icon ? colors.ink : colors.muted}
        allowFontScaling={false}
        style={{ fontSize: size * 0.37, lineHeight: size * 0.46 }}
      >
        {sky?.score ?? '–'}
      </Text>
      {icon && (
        <View className='absolute -bottom-0.5 -right-0.5 rounded-full bg-selected p-[3px]'>
          <Icon name={icon} size={Math.max(size / 4.5, 10)} />
        </View>
      )}
    </View>
  )
}
