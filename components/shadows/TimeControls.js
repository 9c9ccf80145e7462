import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { lastStep } from '../../utils/map/sliders'
import { bandAt } from '../../utils/sun/timeline'
import TrackSlider from '../map/TrackSlider'
import ZoneTag from '../places/ZoneTag'
import RoundButton from '../RoundButton'
import HourMarks from '../sun/HourMarks'
import Timeline from '../sun/Timeline'
import Text from '../Text'
import { colors } from '../theme'

// A quarter of an hour.
const SCREEN_READER_STEPS = 3

/** The moment that the shadows are for, and the ways to move it. `time` is from `useShadowTime`. */
export default function TimeControls({ place, time, sun }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { day, at, isPlaying } = time
  const clock = format.time(at, place.timezone)
  const phase = t(`sun.phase.${bandAt(day, at).phase}`)
  const position = { elevation: format.number(sun.elevation), bearing: format.bearing(sun.azimuth) }

  return (
    <View className='px-1.5 pb-2 pt-2.5'>
      <View className='flex-row items-center gap-2 px-3'>
        <View className='flex-1'>
          <View className='flex-row flex-wrap items-center gap-x-2'>
            <Text variant='time' isTabular>
              {clock}
            </Text>
            <Text variant='label' color={colors.sunlight}>
              {phase}
            </Text>
          </View>
          <Text variant='caption' color={colors.soft} isTabular>
            {t('sun.position', position)}
          </Text>
        </View>
        <ZoneTag place={place} at={at} />
        <RoundButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'shadows.pause' : 'shadows.play')}
          surface={colors.action}
          color={colors.ground}
          onPress={time.togglePlaying}
        />
      </View>
      <TrackSlider
        label={t('shadows.time')}
        valueText={`${clock}, ${phase}`}
        step={time.step}
        lastStep={lastStep(day)}
        stride={SCREEN_READER_STEPS}
        onChange={time.pickStep}
        track={<Timeline day={day} height={12} />}
        marks={<HourMarks day={day} timezone={place.timezone} />}
      />
    </View>
  )
}
