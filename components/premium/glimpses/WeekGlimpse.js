import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import sampleSky from './sampleSky'
import ScoreRing from '../../sky/ScoreRing'
import Text from '../../Text'
import { colors } from '../../theme'

const SCORES = [46, 64, 88, 22, 57]
const BEST_SCORE = Math.max(...SCORES)

export default function WeekGlimpse() {
  const { t } = useTranslation()

  return (
    <View className='flex-row items-center justify-center gap-1.5 px-2'>
      {SCORES.map((score, weekday) => {
        const isBest = score === BEST_SCORE
        return (
          <View
            key={weekday}
            className={`items-center gap-2 rounded-control border bg-smoke ${isBest ? 'border-score-great px-2.5 py-4' : 'max-w-[56px] flex-1 border-line py-3'}`}
          >
            <Text variant='label' color={isBest ? colors.ink : colors.muted}>
              {t(`format.weekdays.short.${weekday}`)}
            </Text>
            <ScoreRing sky={sampleSky(score)} size={isBest ? 54 : 32} />
          </View>
        )
      })}
    </View>
  )
}
