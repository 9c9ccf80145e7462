import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AlertZoneTag from './AlertZoneTag'
import phaseLook from './phaseLook'
import useFormat from '../../hooks/useFormat'
import useOpenToday from '../../hooks/useOpenToday'
import { dayText, firingTimeText, occasionText } from '../../utils/alerts/ruleText'
import GradientFill from '../GradientFill'
import Panel from '../Panel'
import ScoreRing from '../sky/ScoreRing'
import Text from '../Text'
import { colors } from '../theme'

/** The soonest of all the alerts. Like its notification, it opens Today for its place and date. */
export default function NextAlert({ alert, now }) {
  const { t } = useTranslation()
  const format = useFormat()
  const openToday = useOpenToday()
  const { rule, site, date, event } = alert

  return (
    <Panel
      className='flex-row items-center gap-3 p-4'
      onPress={() => openToday({ place: site.place, date, side: event.side })}
    >
      <GradientFill colors={phaseLook(rule.phase).sky} />
      <View className='flex-1 gap-0.5'>
        <Text variant='label' color={colors.soft}>
          {t(rule.isAlarm ? 'alerts.nextAlarm' : 'alerts.nextAlert')}
        </Text>
        <View className='flex-row flex-wrap items-center gap-x-2'>
          <Text variant='figure'>{firingTimeText(alert, site, format)}</Text>
          <Text variant='strong'>{dayText(alert, site, now, format)}</Text>
          <AlertZoneTag site={site} at={alert.at} />
        </View>
        <Text variant='caption' numberOfLines={2}>
          {occasionText(alert, format)}
        </Text>
      </View>
      {event.sky && (
        <View className='rounded-full bg-smoke p-1.5'>
          <ScoreRing sky={event.sky} />
        </View>
      )}
    </Panel>
  )
}
