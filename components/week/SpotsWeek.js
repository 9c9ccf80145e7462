import { useNavigation } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, RefreshControl, View } from 'react-native'

import BestCards from './BestCards'
import SpotWeekCard from './SpotWeekCard'
import usePageProps from '../../hooks/usePageProps'
import useRefresh from '../../hooks/useRefresh'
import useSpotSites from '../../hooks/useSpotSites'
import useToday from '../../hooks/useToday'
import { useClock } from '../../stores/clock'
import { bestFirst, bestOf, weeksAt } from '../../utils/week/week'
import Segments from '../Segments'
import MissingScores from '../sky/MissingScores'
import NoSpots from '../spots/NoSpots'

/** Every Spot against the same seven dates, which are those of the active `place`. */
export default function SpotsWeek({ place }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const pageProps = usePageProps()
  const sites = useSpotSites()
  const refresh = useRefresh(sites.map((site) => site.place))
  const today = useToday(place)
  const { now } = useClock()
  const [side, setSide] = useState('pm')
  const weeks = useMemo(() => weeksAt(sites, today, now), [sites, today, now])
  if (sites.length === 0) return <NoSpots onSearch={() => navigation.navigate('Search')} />

  const best = bestOf(weeks)
  const sides = ['am', 'pm'].map((value) => ({ value, label: t(`week.sides.${value}`) }))

  return (
    <FlatList
      {...pageProps}
      data={bestFirst(weeks, side)}
      keyExtractor={(week) => week.site.place.id}
      initialNumToRender={5}
      windowSize={3}
      refreshControl={<RefreshControl {...refresh} />}
      ListHeaderComponent={
        <View className='gap-2.5'>
          <MissingScores sites={sites} />
          <BestCards best={best} today={today} isNamed />
          <Segments label={t('week.compare')} options={sides} value={side} onChange={setSide} />
        </View>
      }
      renderItem={({ item: week }) => (
        <SpotWeekCard site={week.site} chances={week[side]} best={best[side]} />
      )}
    />
  )
}
