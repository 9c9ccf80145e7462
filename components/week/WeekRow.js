import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import useGate from '../../hooks/useGate'
import { useClock } from '../../stores/clock'
import { sunEvent } from '../../utils/sun/sunEvent'
import { bestOf, weeksAt } from '../../utils/week/week'
import { bestEveningText } from '../../utils/week/weekText'
import Icon from '../Icon'
import Panel from '../Panel'
import ScoreTag from '../sky/ScoreTag'
import Tag from '../Tag'
import Text from '../Text'
import { colors } from '../theme'

/** Today's way into Week. It names the best evening, or shows a lock in its place. */
export default function WeekRow({ site, today }) {
  const format = useFormat()
  const { t } = format
  const { isLocked, open } = useGate('week')
  const bestDate = useClock(({ now }) => bestOf(weeksAt([site], today, now)).pm?.date)

  return (
    <Panel className='flex-row items-center gap-2 p-3.5' onPress={() => open('Week')}>
      <View className='flex-1 gap-0.5'>
        <Text variant='label' color={colors.muted}>
          {t('week.thisWeek')}
        </Text>
        <Text>
          {isLocked && bestDate ? t('week.findBest') : bestEveningText(bestDate, today, format)}
        </Text>
      </View>
      {isLocked && <Tag icon='lock-closed' label={t('premium.title')} color={colors.action} />}
      {!isLocked && bestDate && <ScoreTag sky={sunEvent(site, bestDate, 'pm').sky} />}
      <Icon name='chevron-forward' size={16} color={colors.muted} />
    </Panel>
  )
}
