import { useState } from 'react'
import { RefreshControl, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import useSite from '../../hooks/useSite'
import useToday from '../../hooks/useToday'
import DateStepper from '../DateStepper'
import BandSheet from './BandSheet'
import DayPanels from './DayPanels'
import LightList from './LightList'
import MoreRows from './MoreRows'
import SkyHero from './SkyHero'
import TodayHeader from './TodayHeader'
import useRefresh from '../../hooks/useRefresh'
import WeekRow from '../week/WeekRow'

/** Today for one place. With no `pickedDate` it follows the place's own date across midnight. */
export default function PlaceDay({ place, pickedDate, onPickDate }) {
  const insets = useSafeAreaInsets()
  const site = useSite(place)
  const today = useToday(place)
  const refresh = useRefresh([place])
  const [openBand, setOpenBand] = useState(null)
  const [isScrolled, setIsScrolled] = useState(false)
  const date = pickedDate ?? today

  return (
    <View className='flex-1 bg-ground'>
      <ScrollView
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 8)}
        // iOS would otherwise draw the spinner behind the sky.
        refreshControl={
          <RefreshControl {...refresh} progressViewOffset={insets.top} style={{ zIndex: 1 }} />
        }
      >
        <SkyHero site={site} date={date} isToday={date === today} onOpenBand={setOpenBand}>
          <TodayHeader site={site} date={date} isToday={date === today} />
          <DateStepper
            date={date}
            today={today}
            onChange={(next) => onPickDate(next === today ? undefined : next)}
          />
        </SkyHero>
        <View className='gap-2.5 p-4 pt-3'>
          <DayPanels site={site} date={date} today={today} />
          <WeekRow site={site} today={today} />
          <LightList place={place} date={date} onOpenBand={setOpenBand} />
          <MoreRows place={place} date={date} />
        </View>
      </ScrollView>
      {isScrolled && (
        <View className='absolute inset-x-0 top-0 z-10 bg-ground' style={{ height: insets.top }} />
      )}
      {openBand && (
        <BandSheet place={place} date={date} band={openBand} onClose={() => setOpenBand(null)} />
      )}
    </View>
  )
}
