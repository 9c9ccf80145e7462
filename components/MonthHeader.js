import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import RoundButton from './RoundButton'
import Text from './Text'
import { colors } from './theme'
import useFormat from '../hooks/useFormat'
import { capitalise } from '../utils/text/format'

/** MonthCalendar's title, arrows and weekdays. Its props come from react-native-calendars. */
export default function MonthHeader({ month, addMonth, firstDay }) {
  const { t } = useTranslation()
  const format = useFormat()
  // The library counts from Sunday, and our list of names from Monday.
  const weekdays = Array.from({ length: 7 }, (_, column) => (firstDay + column + 6) % 7)

  return (
    <View className='gap-2 pb-1'>
      <View className='flex-row items-center'>
        <RoundButton
          icon='chevron-back'
          label={t('common.previousMonth')}
          surface='transparent'
          onPress={() => addMonth(-1)}
        />
        <Text variant='strong' role='heading' className='flex-1 text-center'>
          {capitalise(format.date(month.toString('yyyy-MM-dd'), 'monthYear'))}
        </Text>
        <RoundButton
          icon='chevron-forward'
          label={t('common.nextMonth')}
          surface='transparent'
          onPress={() => addMonth(1)}
        />
      </View>
      <View className='flex-row' aria-hidden>
        {weekdays.map((weekday) => (
          <Text key={weekday} variant='label' color={colors.muted} className='flex-1 text-center'>
            {t(`format.weekdays.short.${weekday}`)}
          </Text>
        ))}
      </View>
    </View>
  )
}
