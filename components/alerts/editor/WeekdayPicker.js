import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useDevice } from '../../../stores/device'
import { EVERY_DAY } from '../../../utils/alerts/rule'
import { capitalise } from '../../../utils/text/format'
import Text from '../../Text'
import { colors } from '../../theme'
import Touchable from '../../Touchable'

function Weekday({ weekday, isTicked, onPress }) {
  const { t } = useTranslation()
  const name = t(`format.weekdays.long.${weekday - 1}`)

  return (
    <Touchable
      role='checkbox'
      aria-checked={isTicked}
      aria-label={name}
      className='flex-1 px-[3px]'
      onPress={onPress}
    >
      <View
        className={`h-11 items-center justify-center rounded-xl ${isTicked ? 'bg-action' : 'bg-raised'}`}
      >
        <Text variant='tag' color={isTicked ? colors.ground : colors.ink}>
          {capitalise(name.slice(0, 2))}
        </Text>
      </View>
    </Touchable>
  )
}

export default function WeekdayPicker({ rule, onChange }) {
  const { t } = useTranslation()
  const first = useDevice(({ firstWeekday }) => firstWeekday - 1)
  const week = [...EVERY_DAY.slice(first), ...EVERY_DAY.slice(0, first)]
  const isTicked = (weekday) => rule.weekdays.includes(weekday)

  function toggle(weekday) {
    const others = rule.weekdays.filter((other) => other !== weekday)
    onChange({ weekdays: isTicked(weekday) ? others : [...others, weekday].sort() })
  }

  return (
    <View className='gap-2 pt-3'>
      <Text variant='label' color={colors.muted} role='heading' className='px-1'>
        {t('alerts.editor.days')}
      </Text>
      <View className='-mx-[3px] flex-row'>
        {week.map((weekday) => (
          <Weekday
            key={weekday}
            weekday={weekday}
            isTicked={isTicked(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </View>
      {rule.weekdays.length === 0 && (
        <Text variant='caption' color={colors.danger} role='alert' className='px-1'>
          {t('alerts.editor.noDays')}
        </Text>
      )}
    </View>
  )
}
