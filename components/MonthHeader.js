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

  const arrow = (icon, label, months) => (
    <RoundButton icon={icon} label={label} surface='transparent' onPress={() => addMonth(months)} />
  )

  return (
    <View className='gap-2 pb-1'>
      <View className='flex-row items-center'>
        {arrow('play-skip-back-outline', t('common.previousYear'), -12)}
        {arrow('chevron-back', t('common.previousMonth'), -1)}
        <Text variant='strong' role='heading' className='flex-1 text-center'>
          {capitalise(format.date(month.toString('yyyy-MM-dd'), 'monthYear'))}
        </Text>
        {arrow('chevron-forward', t('common.nextMonth'), 1)}
        {arrow('play-skip-forward-outline', t('common.nextYear'), 12)}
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
