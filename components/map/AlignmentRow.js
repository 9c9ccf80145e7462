import { useTranslation } from 'react-i18next'

import useFormat from '../../hooks/useFormat'
import useOpenToday from '../../hooks/useOpenToday'
import { capitalise } from '../../utils/text/format'
import ListRow from '../ListRow'
import { LINE_COLORS } from './lineColors'

/** The best date of an alignment, with the days around it that come close. It opens Today. */
export default function AlignmentRow({ alignment, timezone }) {
  const { t } = useTranslation()
  const format = useFormat()
  const openToday = useOpenToday()
  const { date, kind, at, firstDate, lastDate } = alignment

  const event = t(`map.finder.at.${kind}`, { time: format.time(at, timezone, date) })
  const isOneMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7)
  const run = t('map.finder.run', {
    first: isOneMonth ? Number(firstDate.slice(8)) : format.date(firstDate, 'shortDayMonth'),
    last: format.date(lastDate, 'shortDayMonth'),
  })

  return (
    <ListRow
      icon='sunny'
      iconColor={LINE_COLORS[kind]}
      label={capitalise(format.date(date, 'shortWithYear'))}
      detail={firstDate === lastDate ? event : `${event} · ${run}`}
      accessibilityHint={t('map.finder.openDate')}
      onPress={() => openToday({ date })}
    />
  )
}
