import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { pickDate } from '../../stores/plan'
import { solarDay } from '../../utils/sun/solarDay'
import PlaceChip from '../places/PlaceChip'
import ZoneTag from '../places/ZoneTag'
import RoundButton from '../RoundButton'
import { colors } from '../theme'
import SettingsButton from './SettingsButton'
import SpeakerButton from './SpeakerButton'

export default function TodayHeader({ site, date, isToday }) {
  const { t } = useTranslation()
  const { place } = site
  const insets = useSafeAreaInsets()

  return (
    <View className='flex-row items-start gap-2' style={{ paddingTop: insets.top + 8 }}>
      <View className='flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1'>
        <PlaceChip place={place} surface={colors.frost} />
        <ZoneTag place={place} at={solarDay(place, date).solarNoon} />
      </View>
      {isToday ? (
        <SpeakerButton site={site} />
      ) : (
        <RoundButton
          icon='arrow-undo'
          label={t('common.backToToday')}
          surface={colors.frost}
          onPress={pickDate}
        />
      )}
      <SettingsButton surface={colors.frost} />
    </View>
  )
}
