import { View } from 'react-native'

import ChanceCell from './ChanceCell'
import useFormat from '../../hooks/useFormat'
import useOpenToday from '../../hooks/useOpenToday'
import { capitalise } from '../../utils/text/format'
import { spokenChance } from '../../utils/week/weekText'
import Panel from '../Panel'
import Text from '../Text'
import { colors } from '../theme'
import Touchable from '../Touchable'

const DATE_COLUMN = 'w-[19%]'

function DayRow({ chances, best, isToday, isLoading }) {
  const format = useFormat()
  const openToday = useOpenToday()
  const [{ date }] = chances
  const isBest = (chance) => chance === best[chance.side]
  const spoken = chances.map((chance) => spokenChance(chance, isBest(chance), format))

  return (
    <Touchable
      className='flex-row items-center border-t border-line py-1'
      aria-label={[format.date(date), ...spoken].join('. ')}
      onPress={() => openToday({ date, side: chances.findLast(isBest)?.side })}
    >
      <View className={DATE_COLUMN}>
        <Text variant='strong' numberOfLines={1} adjustsFontSizeToFit>
          {isToday ? format.t('week.today') : capitalise(format.date(date, 'shortWeekday'))}
        </Text>
        <Text variant='caption' color={colors.muted} numberOfLines={1} adjustsFontSizeToFit>
          {format.date(date, 'shortDayMonth')}
        </Text>
      </View>
      {chances.map((chance) => (
        <ChanceCell
          key={chance.side}
          chance={chance}
          isBest={isBest(chance)}
          isLoading={isLoading}
        />
      ))}
    </Touchable>
  )
}

/** Seven days of one place, under the notes that are its children. A row opens that day on Today. */
export default function WeekTable({ week, best, isLoading, children }) {
  const { t } = useFormat()

  return (
    <Panel className='pb-0.5 pl-3.5 pr-2'>
      <View className='top-2 flex-row items-center justify-center gap-2'>{children}</View>
      <View className='flex-row pb-2 pt-3' aria-hidden>
        <View className={DATE_COLUMN} />
        {['sunrise', 'sunset'].map((kind) => (
          <Text key={kind} variant='label' color={colors.muted} className='flex-1 pl-2'>
            {t(`sun.short.${kind}`)}
          </Text>
        ))}
      </View>
      {week.am.map((morning, index) => (
        <DayRow
          key={morning.date}
          chances={[morning, week.pm[index]]}
          best={best}
          isToday={index === 0}
          isLoading={isLoading}
        />
      ))}
    </Panel>
  )
}
