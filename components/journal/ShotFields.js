import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import useFormat from '../../hooks/useFormat'
import useToday from '../../hooks/useToday'
import { useDevice } from '../../stores/device'
import { momentClock } from '../../utils/journal/draft'
import { placeName } from '../../utils/places/place'
import DateSheet from '../DateSheet'
import ListRow from '../ListRow'
import Notice from '../Notice'
import RowGroup from '../RowGroup'
import TimeSheet from '../TimeSheet'
import EntryPlaceSheet from './EntryPlaceSheet'

/** Where and when the photo was taken. The time is the place's, or the phone's until there is one. */
export default function ShotFields({ draft, onChange }) {
  const { t } = useTranslation()
  const format = useFormat()
  const [openField, setOpenField] = useState(null)
  const timezone = useDevice((device) => draft.place?.timezone ?? device.timezone)
  const today = useToday({ timezone })
  const clock = momentClock(draft.moment, timezone)

  const close = () => setOpenField(null)
  const changeClock = (changes) => onChange({ moment: { ...clock, ...changes }, asksMoment: false })
  const rowFor = (field) => ({
    label: t(`journal.editor.${field}`),
    onPress() {
      Keyboard.dismiss()
      setOpenField(field)
    },
  })

  return (
    <>
      {draft.asksPlace && <Notice icon='location' message={t('journal.editor.noPosition')} />}
      {draft.asksMoment && <Notice icon='time' message={t('journal.editor.noTime')} />}
      <RowGroup>
        <ListRow
          {...rowFor('place')}
          value={draft.place ? placeName(draft.place) : t('common.choosePlace')}
        />
        <ListRow {...rowFor('date')} value={format.date(clock.date, 'shortWithYear')} />
        <ListRow {...rowFor('time')} value={format.clock(clock)} />
      </RowGroup>

      {openField === 'place' && (
        <EntryPlaceSheet
          chosen={draft.place}
          onPick={(place) => onChange({ place, asksPlace: false })}
          onClose={close}
        />
      )}
      {openField === 'date' && (
        <DateSheet
          date={clock.date}
          today={today}
          onPick={(date) => changeClock({ date })}
          onClose={close}
        />
      )}
      {openField === 'time' && (
        <TimeSheet
          title={t('journal.editor.time')}
          time={clock}
          onPick={changeClock}
          onClose={close}
        />
      )}
    </>
  )
}
