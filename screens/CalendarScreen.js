import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from '../components/Button'
import CalendarDay from '../components/journal/CalendarDay'
import EntryRow from '../components/journal/EntryRow'
import MonthCalendar from '../components/MonthCalendar'
import Page from '../components/Page'
import Panel from '../components/Panel'
import Screen from '../components/Screen'
import Text from '../components/Text'
import { colors } from '../components/theme'
import useFormat from '../hooks/useFormat'
import useJournal from '../hooks/useJournal'
import useToday from '../hooks/useToday'
import { useDevice } from '../stores/device'
import { byDate, byMonth } from '../utils/journal/groups'
import { monthOf } from '../utils/journal/months'

export default function CalendarScreen({ navigation }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { entries } = useJournal()
  const today = useToday(useDevice())
  const [firstMonth] = useState(monthOf(entries[0]?.date ?? today))
  const [month, setMonth] = useState(firstMonth)
  const [tappedDate, setTappedDate] = useState(null)

  const months = useMemo(() => byMonth(entries), [entries])
  const inMonth = months.get(month) ?? []
  const days = byDate(inMonth)
  const chosenDate = days.has(tappedDate) ? tappedDate : inMonth[0]?.date
  const markings = [...days].map(([date, inDay]) => [
    date,
    { entries: inDay, isChosen: date === chosenDate },
  ])

  return (
    <Screen title={t('journal.calendar.title')} exit='back'>
      <Page>
        <Panel className='p-1'>
          <MonthCalendar
            initialDate={firstMonth}
            markedDates={Object.fromEntries(markings)}
            dayComponent={CalendarDay}
            onDayPress={({ dateString }) => setTappedDate(dateString)}
            onMonthChange={({ dateString }) => setMonth(monthOf(dateString))}
          />
        </Panel>
        <Text variant='label' color={colors.muted} role='heading' className='px-1 pt-2'>
          {chosenDate ? format.date(chosenDate) : t('journal.calendar.none')}
        </Text>
        {days.get(chosenDate)?.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
        {!chosenDate && (
          <Button
            kind='second'
            icon='add'
            label={t('journal.add')}
            onPress={() => navigation.navigate('EntryEditor')}
          />
        )}
      </Page>
    </Screen>
  )
}
