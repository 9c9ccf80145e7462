import { Calendar } from 'react-native-calendars'

import MonthHeader from './MonthHeader'
import { useDevice } from '../stores/device'
import { FIRST_DATE, LAST_DATE } from '../utils/time/dates'

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 }

/** A month grid in the user's language. `dayComponent` draws each day. */
export default function MonthCalendar(props) {
  const firstWeekday = useDevice((device) => device.firstWeekday)

  return (
    <Calendar
      theme={THEME}
      style={{ paddingLeft: 0, paddingRight: 0 }}
      customHeader={MonthHeader}
      firstDay={firstWeekday % 7}
      minDate={FIRST_DATE}
      maxDate={LAST_DATE}
      hideExtraDays
      {...props}
    />
  )
}
