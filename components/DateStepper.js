import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import DateSheet from './DateSheet'
import RoundButton from './RoundButton'
import Text from './Text'
import Touchable from './Touchable'
import useFormat from '../hooks/useFormat'
import { capitalise } from '../utils/text/format'
import { addDays } from '../utils/time/dates'

/** A date between two arrows. Tapping the date opens a calendar. */
export default function DateStepper({ date, today, onChange }) {
  const { t } = useTranslation()
  const format = useFormat()
  const [isPicking, setIsPicking] = useState(false)
  const isThisYear = date.slice(0, 4) === today.slice(0, 4)

  return (
    <View className='flex-row items-center justify-center'>
      <RoundButton
        icon='chevron-back'
        label={t('common.previousDay')}
        surface='transparent'
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touchable
        className='min-h-11 min-w-[180px] shrink justify-center'
        accessibilityHint={t('common.pickDate')}
        onPress={() => setIsPicking(true)}
      >
        <Text className='text-center'>
          {capitalise(format.date(date, isThisYear ? 'long' : 'shortWithYear'))}
        </Text>
      </Touchable>
      <RoundButton
        icon='chevron-forward'
        label={t('common.nextDay')}
        surface='transparent'
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPicking && (
        <DateSheet
          date={date}
          today={today}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  )
}
