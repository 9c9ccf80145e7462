import { useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Panorama from './Panorama'
import SkylineHeader from './SkylineHeader'
import SkylineHeadline from './SkylineHeadline'
import usePageProps from '../../hooks/usePageProps'
import useToday from '../../hooks/useToday'
import { skyGradient } from '../../utils/sky/gradient'
import { sunPosition } from '../../utils/sun/position'
import DateStepper from '../DateStepper'
import GradientFill from '../GradientFill'

/** The panorama under the sky of the moment that it shows, and then the panels given as children. */
export default function SkylinePage({ site, date, meeting, onPickDate, children }) {
  const { place } = site
  const insets = useSafeAreaInsets()
  const { contentContainerStyle } = usePageProps()
  const today = useToday(place)
  const [scrubbedAt, setScrubbedAt] = useState(null)
  const sky = skyGradient(sunPosition(place, scrubbedAt ?? meeting.at).elevation)

  return (
    <View className='flex-1 bg-ground'>
      <View style={{ height: insets.top, backgroundColor: sky[0] }} />
      <ScrollView bounces={false} showsVerticalScrollIndicator={false}>
        <View>
          <GradientFill colors={sky} locations={[0, 0.45, 0.8]} />
          <View className='px-4 pt-2'>
            <SkylineHeader place={place} at={meeting.at} />
            <DateStepper date={date} today={today} onChange={onPickDate} />
            <SkylineHeadline site={site} meeting={meeting} scrubbedAt={scrubbedAt} />
          </View>
          <Panorama site={site} meeting={meeting} scrubbedAt={scrubbedAt} onScrub={setScrubbedAt} />
        </View>
        <View className='pt-2.5' style={contentContainerStyle}>
          {children}
        </View>
      </ScrollView>
    </View>
  )
}
