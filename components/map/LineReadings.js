import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { sunPosition } from '../../utils/sun/position'
import { sunEvent } from '../../utils/sun/sunEvent'
import { missingEventText } from '../../utils/text/sunText'
import Text from '../Text'
import { colors } from '../theme'
import AzimuthMark from './AzimuthMark'
import { LINE_COLORS } from './lineColors'

/** The time and bearing of each line on the map: sunrise, the sun at the moment `at`, and sunset. */
export default function LineReadings({ site, date, at, isToday }) {
  const { t } = useTranslation()
  const format = useFormat()
  const lines = [
    { ...sunEvent(site, date, 'am'), label: t('sun.short.sunrise') },
    {
      ...sunPosition(site.place, at),
      at,
      kind: 'sun',
      label: t(isToday ? 'map.sunNow' : 'map.sun'),
    },
    { ...sunEvent(site, date, 'pm'), label: t('sun.short.sunset') },
  ]

  return (
    <View className='flex-row gap-1 px-2 py-2.5'>
      {lines.map((line) => (
        <View key={line.kind} accessible className='flex-1 items-center'>
          <Text variant='label' color={LINE_COLORS[line.kind]}>
            {line.label}
          </Text>
          {line.at ? (
            <>
              <Text variant='heading' isTabular numberOfLines={1} adjustsFontSizeToFit>
                {format.time(line.at, site.place.timezone, date)}
              </Text>
              <View className='flex-row items-center gap-1'>
                <AzimuthMark azimuth={line.azimuth} color={LINE_COLORS[line.kind]} />
                <Text variant='tag' color={colors.muted} isTabular>
                  {format.bearing(line.azimuth)}
                </Text>
              </View>
            </>
          ) : (
            <Text variant='caption' className='pt-1 text-center'>
              {missingEventText(line, format)}
            </Text>
          )}
        </View>
      ))}
    </View>
  )
}
