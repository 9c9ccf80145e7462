import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import sampleSky from './sampleSky'
import ScoreRing from '../../sky/ScoreRing'
import Text from '../../Text'
import { colors } from '../../theme'

const BANDS = [
  { phase: 'night', hours: 6 },
  { phase: 'golden', hours: 1.5 },
  { phase: 'day', hours: 10.5 },
  { phase: 'golden', hours: 1.5 },
  { phase: 'night', hours: 4.5 },
]
const TILE = 'h-[116px] justify-between rounded-panel border border-line bg-smoke p-3'

export default function WidgetsGlimpse() {
  const { t } = useTranslation()

  return (
    <View className='flex-row justify-center gap-2.5 px-3'>
      <View className={`max-w-[190px] flex-1 ${TILE}`}>
        <Text variant='label' color={colors.sunlight} numberOfLines={1}>
          {t('sun.countdown.golden')}
        </Text>
        <Text variant='figure'>42:00</Text>
        <View className='h-2 flex-row overflow-hidden rounded-full'>
          {BANDS.map(({ phase, hours }, index) => (
            <View key={index} style={{ flex: hours, backgroundColor: colors.band[phase] }} />
          ))}
        </View>
      </View>
      <View className={`min-w-[96px] items-center ${TILE}`}>
        <ScoreRing sky={sampleSky(82)} size={64} />
        <Text variant='tag' color={colors.score.great}>
          {t('sky.label.great')}
        </Text>
      </View>
    </View>
  )
}
