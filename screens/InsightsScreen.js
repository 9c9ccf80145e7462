import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import FadeUp from '../components/FadeUp'
import MonthsPanel from '../components/insights/MonthsPanel'
import PlacesPanel from '../components/insights/PlacesPanel'
import RatingsPanel from '../components/insights/RatingsPanel'
import Totals from '../components/insights/Totals'
import NoEntries from '../components/journal/NoEntries'
import Page from '../components/Page'
import LockedFeature from '../components/premium/LockedFeature'
import Screen from '../components/Screen'
import useGate from '../hooks/useGate'
import useJournal from '../hooks/useJournal'
import { insightsOf } from '../utils/journal/insights'

function Panels({ entries }) {
  const insights = useMemo(() => insightsOf(entries), [entries])

  return (
    <>
      <FadeUp>
        <Totals count={insights.count} averageRating={insights.averageRating} />
      </FadeUp>
      <FadeUp order={1}>
        <MonthsPanel years={insights.years} />
      </FadeUp>
      <FadeUp order={2}>
        <PlacesPanel places={insights.places} />
      </FadeUp>
      <FadeUp order={3}>
        <RatingsPanel forecast={insights.forecast} />
      </FadeUp>
    </>
  )
}

function Insights() {
  const { t } = useTranslation()
  const { entries, status } = useJournal()

  return (
    <Page>
      {entries.length > 0 ? (
        <Panels entries={entries} />
      ) : (
        <NoEntries
          status={status}
          icon='stats-chart'
          title={t('insights.empty.title')}
          message={t('insights.empty.message')}
        />
      )}
    </Page>
  )
}

export default function InsightsScreen() {
  const { t } = useTranslation()
  const { isLocked } = useGate('insights')

  return (
    <Screen title={t('insights.title')} exit='back'>
      {isLocked ? <LockedFeature feature='insights' /> : <Insights />}
    </Screen>
  )
}
