import { useState } from 'react'
import { View } from 'react-native'

import useSite from '../../hooks/useSite'
import { pickDate } from '../../stores/plan'
import DateStepper from '../DateStepper'
import BandSheet from './BandSheet'
import DayPanels from './DayPanels'
import LightList from './LightList'
import MoreRows from './MoreRows'
import SkyHero from './SkyHero'
import SkyScroll from './SkyScroll'
import TodayHeader from './TodayHeader'
import usePlannedDate from '../../hooks/usePlannedDate'
import WeekRow from '../week/WeekRow'

export default function PlaceDay({ place }) {
  const site = useSite(place)
  const { date, side, today } = usePlannedDate(place)
  const [openBand, setOpenBand] = useState(null)
  const isToday = date === today

  return (
    <SkyScroll place={place} date={date}>
      <SkyHero site={site} date={date} side={side} isToday={isToday} onOpenBand={setOpenBand}>
        <TodayHeader site={site} date={date} isToday={isToday} />
        <DateStepper date={date} today={today} onChange={pickDate} />
      </SkyHero>
      <View className='gap-2.5 p-4 pt-3'>
        <DayPanels site={site} date={date} today={today} />
        <WeekRow site={site} today={today} />
        <LightList place={place} date={date} onOpenBand={setOpenBand} />
        <MoreRows place={place} date={date} />
      </View>
      {openBand && (
        <BandSheet place={place} date={date} band={openBand} onClose={() => setOpenBand(null)} />
      )}
    </SkyScroll>
  )
}
