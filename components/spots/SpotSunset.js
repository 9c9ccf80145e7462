import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { visibleEvent } from '../../utils/sun/visibleEvent'
import { missingEventText, visibleText } from '../../utils/text/sunText'
import ZoneTag from '../places/ZoneTag'
import Text from '../Text'
import { colors } from '../theme'

/** A Spot's next sunset on its own clock, and what its skyline does to it. */
export default function SpotSunset({ site, sunset, isTomorrow }) {
  const format = useFormat()
  const { t } = format
  const { date, at } = sunset
  const { timezone } = site.place

  if (!at) {
    return (
      <Text variant='caption' color={colors.muted} className='max-w-[36%] text-right'>
        {missingEventText(sunset, format)}
      </Text>
    )
  }

  const visible = visibleText(visibleEvent(site, date, 'pm'), { timezone, date }, format)
  return (
    <View className='max-w-[40%] items-end'>
      <Text variant='label' color={colors.muted}>
        {isTomorrow ? t('format.tomorrow') : t('sun.short.sunset')}
      </Text>
      <Text variant='time' numberOfLines={1} adjustsFontSizeToFit>
        {format.time(at, timezone, date)}
      </Text>
      {visible && (
        <Text variant='caption' color={colors.muted} className='max-w-[96px] text-right'>
          {visible}
        </Text>
      )}
      <ZoneTag place={site.place} at={at} />
    </View>
  )
}
