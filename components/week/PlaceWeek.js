import { RefreshControl } from 'react-native'

import BestCards from './BestCards'
import WeekTable from './WeekTable'
import useRefresh from '../../hooks/useRefresh'
import useSite from '../../hooks/useSite'
import useToday from '../../hooks/useToday'
import { useClock } from '../../stores/clock'
import { useForecastRequests } from '../../stores/forecastRequests'
import { forecastKey } from '../../utils/sky/forecast'
import { bestOf, weeksAt } from '../../utils/week/week'
import FadeUp from '../FadeUp'
import Page from '../Page'
import ZoneTag from '../places/ZoneTag'
import AsOf from '../sky/AsOf'
import MissingScores from '../sky/MissingScores'

export default function PlaceWeek({ place, header }) {
  const site = useSite(place)
  const today = useToday(place)
  const refresh = useRefresh([place])
  const request = useForecastRequests((requests) => requests[forecastKey(place)])
  const { now } = useClock()
  const [week] = weeksAt([site], today, now)
  const best = bestOf([week])

  return (
    <Page refreshControl={<RefreshControl {...refresh} />}>
      {header}
      <MissingScores sites={[site]} />
      <BestCards best={best} today={today} />
      <FadeUp order={1}>
        <WeekTable week={week} best={best} isLoading={!site.forecast && request === 'loading'}>
          <AsOf site={site} />
          <ZoneTag place={place} at={now} />
        </WeekTable>
      </FadeUp>
    </Page>
  )
}
