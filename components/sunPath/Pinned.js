import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { project } from '../../utils/ar/projection'

// Roomier than anything that is pinned, so that it can be centred without being measured.
const BOX_PX = 200

export const CENTRED_BOX = {
  position: 'absolute',
  left: -BOX_PX / 2,
  top: -BOX_PX / 2,
  width: BOX_PX,
  height: BOX_PX,
  alignItems: 'center',
  justifyContent: 'center',
}

/** Keeps its children centred on a direction in the sky, and level with the horizon. */
export default function Pinned({ view, direction, ...props }) {
  const placement = useAnimatedStyle(() => {
    const point = view.get() && project(view.get(), direction)
    if (!point) return { opacity: 0 }
    return {
      opacity: 1,
      transform: [
        { translateX: point.x },
        { translateY: point.y },
        { rotate: `${view.get().slantRad}rad` },
      ],
    }
  })

  return <Animated.View style={[CENTRED_BOX, placement]} {...props} />
}
