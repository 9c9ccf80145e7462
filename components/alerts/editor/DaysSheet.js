import { useTranslation } from 'react-i18next'

import useAsOf from '../../../hooks/useAsOf'
import useFormat from '../../../hooks/useFormat'
import { dayText, firingTimeText, reasonText } from '../../../utils/alerts/ruleText'
import ListRow from '../../ListRow'
import RowGroup from '../../RowGroup'
import Sheet from '../../Sheet'
import ScoreTag from '../../sky/ScoreTag'
import { colors } from '../../theme'

function DayRow({ outlook: { rule, site }, day, now }) {
  const format = useFormat()
  const reason = day.skipped ?? day.missing
  const details = [
    !day.skipped && firingTimeText(day, site, format),
    reason && reasonText(reason, { ...day, rule }, format),
  ]

  return (
    <ListRow
      accessible
      icon={day.skipped ? 'notifications-off-outline' : 'notifications'}
      iconColor={day.skipped ? colors.muted : colors.action}
      label={dayText(day, site, now, format)}
      labelColor={day.skipped ? colors.muted : colors.ink}
      detail={details.filter(Boolean).join(' · ')}
    >
      {day.event.sky && <ScoreTag sky={day.event.sky} />}
    </ListRow>
  )
}

/** Each of a rule's coming days, with its time or the reason that it is skipped. */
export default function DaysSheet({ outlook, now, onClose }) {
  const { t } = useTranslation()
  const asOf = useAsOf(outlook.site)

  return (
    <Sheet title={t('alerts.preview.allDays')} onClose={onClose}>
      <RowGroup title={asOf}>
        {outlook.days.map((day) => (
          <DayRow key={day.date} outlook={outlook} day={day} now={now} />
        ))}
      </RowGroup>
    </Sheet>
  )
}
