import { useTranslation } from 'react-i18next'

import Button from './Button'
import MonthCalendar from './MonthCalendar'
import Sheet from './Sheet'
import Text from './Text'
import { colors } from './theme'
import Touchable from './Touchable'
import useFormat from '../hooks/useFormat'

function Day({ date, marking, onPress }) {
  const format = useFormat()
  const restingColor = marking?.marked ? colors.action : colors.ink

  return (
    <Touchable
      className={`h-11 w-11 items-center justify-center rounded-full ${marking?.selected ? 'bg-action' : ''}`}
      aria-label={format.date(date.dateString)}
      aria-selected={Boolean(marking?.selected)}
      onPress={() => onPress(date)}
    >
      <Text
        variant={marking ? 'strong' : 'body'}
        color={marking?.selected ? colors.ground : restingColor}
      >
        {date.day}
      </Text>
    </Touchable>
  )
}

/** Picks a date from a calendar. `today` is the place's, which may not be the phone's. */
export default function DateSheet({ date, today, onPick, onClose }) {
  const { t } = useTranslation()

  function pick(picked) {
    onClose()
    onPick(picked)
  }

  return (
    <Sheet title={t('common.pickDate')} onClose={onClose}>
      <MonthCalendar
        initialDate={date}
        markedDates={{ [today]: { marked: true }, [date]: { selected: true } }}
        dayComponent={Day}
        onDayPress={({ dateString }) => pick(dateString)}
      />
      <Button kind='second' label={t('common.backToToday')} onPress={() => pick(today)} />
    </Sheet>
  )
}
