import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { shareOf } from '../../utils/numbers'
import { instantAt } from '../../utils/time/zones'
import Text from '../Text'
import { colors } from '../theme'

const INNER_HOURS = [6, 12, 18]

function Mark({ hour, ...props }) {
  const format = useFormat()

  return (
    <Text variant='tag' color={colors.soft} allowFontScaling={false} {...props}>
      {format.hourMark(hour)}
    </Text>
  )
}

/** The hours under a Timeline. On the day of a clock change they are not evenly spaced. */
export default function HourMarks({ day, timezone }) {
  function leftOf(hour) {
    const instant = instantAt({ date: day.date, hour }, timezone)
    return `${100 * shareOf(instant, day.from, day.until)}%`
  }

  return (
    <View className='flex-row justify-between' aria-hidden>
      <Mark hour={0} />
      {INNER_HOURS.map((hour) => (
        <Mark
          key={hour}
          hour={hour}
          className='absolute -ml-8 w-16 text-center'
          style={{ left: leftOf(hour) }}
        />
      ))}
      <Mark hour={24} />
    </View>
  )
}
