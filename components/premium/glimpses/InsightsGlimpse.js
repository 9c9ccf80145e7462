import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../../hooks/useFormat'
import Icon from '../../Icon'
import Text from '../../Text'
import { colors } from '../../theme'

const MONTH_BARS_PX = [22, 38, 30, 56, 72, 48]
const AVERAGE_RATING = 4.2
const TILE = 'h-[116px] rounded-panel border border-line bg-smoke p-3'

export default function InsightsGlimpse() {
  const { t } = useTranslation()
  const format = useFormat()

  return (
    <View className='flex-row justify-center gap-2.5 px-3'>
      <View className={`max-w-[190px] flex-1 flex-row items-end justify-around ${TILE}`}>
        {MONTH_BARS_PX.map((height, month) => (
          <View key={month} className='items-center gap-1'>
            <View className='w-4 rounded-md bg-action' style={{ height }} />
            <Text variant='label' color={colors.muted}>
              {t(`format.months.short.${month}`).charAt(0)}
            </Text>
          </View>
        ))}
      </View>
      <View className={`min-w-[96px] items-center justify-center ${TILE}`}>
        <Icon name='star' size={26} color={colors.action} />
        <Text variant='figure'>{format.number(AVERAGE_RATING, 1)}</Text>
      </View>
    </View>
  )
}
