import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import sampleSky from './sampleSky'
import useFormat from '../../../hooks/useFormat'
import ScoreRing from '../../sky/ScoreRing'
import Text from '../../Text'

const SPOTS = [
  { name: 'lighthouse', score: 86, sunset: { hour: 19, minute: 11 } },
  { name: 'ridge', score: 63, sunset: { hour: 19, minute: 13 } },
  { name: 'harbour', score: 47, sunset: { hour: 19, minute: 8 } },
]

export default function SpotsGlimpse() {
  const { t } = useTranslation()
  const format = useFormat()

  return (
    <View className='gap-1.5 px-7'>
      {SPOTS.map(({ name, score, sunset }) => (
        <View
          key={name}
          className='flex-row items-center gap-2.5 rounded-control border border-line bg-smoke py-1 pl-2 pr-3'
        >
          <ScoreRing sky={sampleSky(score)} size={32} />
          <Text variant='strong' numberOfLines={1} className='flex-1'>
            {t(`premium.sampleSpots.${name}`)}
          </Text>
          <Text variant='caption'>{format.clock(sunset)}</Text>
        </View>
      ))}
    </View>
  )
}
