import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AimAdvice from './AimAdvice'
import CorrectionRow from './CorrectionRow'
import SkyOverlay from './SkyOverlay'
import useCompass from '../../hooks/useCompass'
import useFreshFix from '../../hooks/useFreshFix'
import useServices from '../../hooks/useServices'
import useSkyView from '../../hooks/useSkyView'
import useToday from '../../hooks/useToday'
import { showToast } from '../../stores/toast'
import { placeName } from '../../utils/places/place'
import { solarDay } from '../../utils/sun/solarDay'
import BackButton from '../BackButton'
import DateStepper from '../DateStepper'
import Glass from '../Glass'
import GradientFill from '../GradientFill'
import Icon from '../Icon'
import ZoneTag from '../places/ZoneTag'
import Text from '../Text'
import { colors, faded, spacing } from '../theme'

/** The camera, the sky drawn over it, and their controls. With no `pickedDate` it shows today. */
export default function Viewfinder({ place, pickedDate, onPickDate }) {
  const { t } = useTranslation()
  const { camera } = useServices()
  const insets = useSafeAreaInsets()
  const fix = useFreshFix()
  const compass = useCompass({ isLocationDenied: fix.status === 'denied' })
  const { view, drag, correctionDeg, correctTo } = useSkyView(compass.declination)
  const today = useToday(place)
  const date = pickedDate ?? today

  return (
    <View className='flex-1 bg-ground'>
      <camera.Preview
        style={StyleSheet.absoluteFill}
        onMountError={() => showToast({ message: t('sunPath.cameraFailed') })}
      />
      {/* Keeps the status bar readable against a bright sky. */}
      <GradientFill
        colors={[faded(colors.ground, 0.5), faded(colors.ground, 0)]}
        locations={[0, 0.16]}
      />
      <GestureDetector gesture={drag}>
        <View className='flex-1' collapsable={false}>
          <SkyOverlay view={view} place={place} date={date} />
        </View>
      </GestureDetector>
      <View className='absolute inset-x-4 gap-2.5' style={{ top: insets.top + 8 }}>
        <View className='flex-row items-center gap-2.5'>
          <BackButton surface={colors.smoke} />
          <Glass className='min-h-11 shrink flex-row items-center gap-2 px-3.5'>
            <Icon name='navigate' size={15} />
            <Text variant='strong' role='heading' numberOfLines={1} className='shrink'>
              {placeName(place)}
            </Text>
            <ZoneTag place={place} at={solarDay(place, date).solarNoon} />
          </Glass>
        </View>
        <AimAdvice place={place} fix={fix} compassState={compass.state} />
      </View>
      <Glass className='absolute inset-x-4' style={{ bottom: insets.bottom + spacing.gap }}>
        <DateStepper date={date} today={today} onChange={onPickDate} />
        <CorrectionRow degrees={correctionDeg} onChange={correctTo} />
      </Glass>
    </View>
  )
}
