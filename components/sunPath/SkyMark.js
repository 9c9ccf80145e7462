import { View } from 'react-native'

import Text from '../Text'
import { colors } from '../theme'

// Official times hang under the level and visible ones stand over the ridge, so they never clash.
const KINDS = {
  compass: {
    dot: 'h-3 w-0.5 bg-ink',
    side: 'bottom-1/2 mb-2',
    pill: 'bg-smoke',
    color: colors.ink,
  },
  hour: {
    dot: 'h-3 w-3 border-2 border-ink bg-ground',
    side: 'bottom-1/2 mb-2.5',
    pill: 'bg-smoke',
    color: colors.ink,
  },
  official: {
    dot: 'h-4 w-4 border-2 border-ink bg-action',
    side: 'top-1/2 mt-3',
    pill: 'bg-action',
    color: colors.ground,
  },
  visible: {
    dot: 'h-4 w-4 border-2 border-ink bg-ridge',
    side: 'bottom-1/2 mb-3',
    pill: 'bg-smoke',
    color: colors.sunlight,
  },
  now: {
    dot: 'h-12 w-12 border-2 border-ink',
    side: 'bottom-1/2 mb-8',
    pill: 'bg-ink',
    color: colors.ground,
  },
}

/** A dot with its label, if it has one, for use inside Pinned. */
export default function SkyMark({ kind, label }) {
  const { dot, side, pill, color } = KINDS[kind]

  return (
    <>
      <View className={`rounded-full ${dot}`} />
      {label && (
        <View className={`absolute inset-x-0 items-center ${side}`}>
          <View className={`rounded-full px-2 py-[3px] ${pill}`}>
            <Text variant='tag' color={color}>
              {label}
            </Text>
          </View>
        </View>
      )}
    </>
  )
}
