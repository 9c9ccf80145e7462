import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { yearAround } from '../../utils/map/sliders'
import { addDays, daysBetween } from '../../utils/time/dates'
import Text from '../Text'
import { colors } from '../theme'
import TrackSlider from './TrackSlider'

const DAYS_IN_A_WEEK = 7

export default function YearSlider({ date, today, onChange }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { first, dayCount, months } = yearAround(date, today)
  const isShown = (month) => month.slice(0, 7) === date.slice(0, 7)

  const track = (
    <View className='flex-row gap-0.5'>
      {months.map((month) => (
        <View
          key={month}
          className={`h-1.5 flex-1 rounded-full ${isShown(month) ? 'bg-action' : 'bg-selected'}`}
        />
      ))}
    </View>
  )
  const initials = (
    <View className='flex-row'>
      {months.map((month) => (
        <Text
          key={month}
          variant='label'
          color={isShown(month) ? colors.action : colors.muted}
          className='flex-1 text-center'
        >
          {format.date(month, 'shortMonth').charAt(0)}
        </Text>
      ))}
    </View>
  )

  return (
    <TrackSlider
      label={t('map.date')}
      valueText={format.date(date, 'dayMonthYear')}
      step={daysBetween(first, date)}
      lastStep={dayCount - 1}
      stride={DAYS_IN_A_WEEK}
      onChange={(days) => onChange(addDays(first, days))}
      track={track}
      marks={initials}
    />
  )
}
