import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { solarDay } from '../../utils/sun/solarDay'
import PlaceChip from '../places/PlaceChip'
import ZoneTag from '../places/ZoneTag'
import { colors } from '../theme'
import SettingsButton from './SettingsButton'
import SpeakerButton from './SpeakerButton'

export default function TodayHeader({ site, date, isToday }) {
  const { place } = site
  const insets = useSafeAreaInsets()

  return (
    <View className='flex-row items-center gap-2' style={{ paddingTop: insets.top + 8 }}>
      <View className='flex-1 flex-row items-center gap-2'>
        <PlaceChip place={place} surface={colors.frost} />
        <ZoneTag place={place} at={solarDay(place, date).solarNoon} />
      </View>
      {isToday && <SpeakerButton site={site} />}
      <SettingsButton surface={colors.frost} />
    </View>
  )
}
