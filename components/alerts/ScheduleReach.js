import { useTranslation } from 'react-i18next'

import useFormat from '../../hooks/useFormat'
import { MOST_SCHEDULED } from '../../utils/alerts/plan'
import { dateAt } from '../../utils/time/zones'
import Text from '../Text'
import { colors } from '../theme'

export default function ScheduleReach({ plan, deviceZone }) {
  const { t } = useTranslation()
  const date = useFormat().date(dateAt(plan.until, deviceZone))

  return (
    <Text variant='caption' color={colors.muted} className='px-4 pt-1 text-center'>
      {t(plan.isFull ? 'alerts.reachFull' : 'alerts.reach', { date, most: MOST_SCHEDULED })}
    </Text>
  )
}
