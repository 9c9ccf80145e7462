import { useMemo } from 'react'
import { FlatList, View } from 'react-native'

import AlertBanners from './AlertBanners'
import NextAlert from './NextAlert'
import RuleCard from './RuleCard'
import ScheduleReach from './ScheduleReach'
import usePageProps from '../../hooks/usePageProps'
import { useAlertStatus } from '../../stores/alertStatus'
import { planAlerts } from '../../utils/alerts/plan'

export default function RuleList({ inputs }) {
  const pageProps = usePageProps()
  const { permission } = useAlertStatus()
  const plan = useMemo(() => planAlerts(inputs), [inputs])
  // The permission is null for a moment at launch, until the system has been asked.
  const isAllowed = permission === 'granted' || permission === null
  const schedule = { ...inputs, plan, isAllowed }
  const next = isAllowed ? plan.alerts[0] : undefined

  return (
    <FlatList
      {...pageProps}
      data={inputs.rules}
      renderItem={({ item }) => <RuleCard rule={item} schedule={schedule} />}
      ListHeaderComponent={
        <View className='gap-2.5'>
          <AlertBanners inputs={inputs} />
          {next && <NextAlert alert={next} now={inputs.now} />}
        </View>
      }
      ListFooterComponent={next && <ScheduleReach plan={plan} deviceZone={inputs.deviceZone} />}
    />
  )
}
