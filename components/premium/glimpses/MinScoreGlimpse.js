import { View } from 'react-native'

import Icon from '../../Icon'
import Text from '../../Text'
import { colors } from '../../theme'

// A bar is as many points tall as its score.
const SCORES = [42, 58, 86, 30, 51, 24, 92]
const MIN_SCORE = 75

export default function MinScoreGlimpse() {
  return (
    <View className='mx-7 rounded-panel border border-line bg-smoke px-4 pb-3 pt-2'>
      <View className='flex-row items-end justify-between pl-8'>
        <View className='absolute inset-x-0 border-b border-muted' style={{ bottom: MIN_SCORE }}>
          <Text variant='tag'>{MIN_SCORE}</Text>
        </View>
        {SCORES.map((score) => {
          const isEnough = score >= MIN_SCORE
          const backgroundColor = isEnough ? colors.score.great : colors.selected
          return (
            <View key={score} className='items-center gap-1'>
              {isEnough && <Icon name='notifications' size={18} color={colors.sunlight} />}
              <View className='w-4 rounded-md' style={{ height: score, backgroundColor }} />
            </View>
          )
        })}
      </View>
    </View>
  )
}
