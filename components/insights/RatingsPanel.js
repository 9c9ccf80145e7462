import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import StarCount from '../journal/StarCount'
import Panel from '../Panel'
import Text from '../Text'
import { colors } from '../theme'
import RatingsChart from './RatingsChart'

function Averages({ labels }) {
  const { t } = useTranslation()

  return (
    <View className='gap-2 border-t border-line pt-3'>
      <Text variant='caption' color={colors.muted}>
        {t('insights.forecast.averages')}
      </Text>
      <View className='flex-row flex-wrap justify-between gap-2'>
        {labels.map(({ label, averageRating }) => (
          <View key={label} accessible className='gap-0.5'>
            <Text variant='label' color={colors.score[label]}>
              {t(`sky.label.${label}`)}
            </Text>
            {averageRating ? <StarCount rating={averageRating} /> : <Text variant='strong'>–</Text>}
          </View>
        ))}
      </View>
    </View>
  )
}

/** How the user's ratings compare with what was forecast. */
export default function RatingsPanel({ forecast: { count, dots, labels } }) {
  const { t } = useTranslation()

  return (
    <Panel className='gap-2 p-4'>
      <Text variant='label' color={colors.muted} role='heading'>
        {t('insights.forecast.title')}
      </Text>
      <Text variant='caption'>
        {t(count > 0 ? 'insights.forecast.axes' : 'insights.forecast.none')}
      </Text>
      {count > 0 && (
        <>
          <RatingsChart dots={dots} count={count} />
          {dots.some((dot) => dot.isHidden) && (
            <Text variant='caption' color={colors.muted}>
              {t('insights.forecast.hidden')}
            </Text>
          )}
          <Averages labels={labels} />
        </>
      )}
    </Panel>
  )
}
