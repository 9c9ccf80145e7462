import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { sunPosition } from '../../utils/sun/position'
import { isGoodLight } from '../../utils/sun/timeline'
import { spanText } from '../../utils/text/sunText'
import { roundToMinute } from '../../utils/time/units'
import Button from '../Button'
import Reading from '../Reading'
import Sheet from '../Sheet'
import Text from '../Text'
import { colors } from '../theme'

/** The details of one band of light: when, how long, where the sun is, and what it is good for. */
export default function BandSheet({ place, date, band, onClose }) {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const { phase, side, start, end } = band
  const bearingAt = (instant) => format.bearing(sunPosition(place, instant).azimuth)

  function remind() {
    onClose()
    navigation.navigate('AlertEditor', { phase: phase + side.toUpperCase(), placeId: place.id })
  }

  return (
    <Sheet title={t(`sun.phase.${phase}`)} onClose={onClose}>
      <View className='gap-3 px-1 pb-1'>
        <Text variant='figure'>{spanText(band, { timezone: place.timezone, date }, format)}</Text>
        <View className='h-1.5 rounded-full' style={{ backgroundColor: colors.band[phase] }} />
        {start && end && (
          <View className='flex-row flex-wrap justify-between gap-3'>
            <Reading
              label={t('today.band.lasts')}
              value={format.duration(roundToMinute(end) - roundToMinute(start))}
            />
            <Reading label={t('today.band.sunFrom')} value={bearingAt(start)} />
            <Reading label={t('today.band.sunTo')} value={bearingAt(end)} />
          </View>
        )}
        <Text color={colors.muted}>{t(`today.band.about.${phase}`)}</Text>
      </View>
      {isGoodLight(phase) && start && (
        <Button icon='notifications' label={t('today.band.remind')} onPress={remind} />
      )}
    </Sheet>
  )
}
