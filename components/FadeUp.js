import { useEffect } from 'react'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'

const RISE_PX = 12
const STAGGER_MS = 50

/** Fades its children up once, the `order`th of a row of them. Reanimated obeys Reduce Motion. */
export default function FadeUp({ order = 0, children }) {
  const progress = useSharedValue(0)
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: RISE_PX * (1 - progress.get()) }],
  }))

  useEffect(() => {
    progress.set(withDelay(order * STAGGER_MS, withTiming(1)))
  }, [order, progress])

  return <Animated.View style={style}>{children}</Animated.View>
}
