import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { missingEventText } from '../../utils/text/sunText'
import Text from '../Text'
import { colors } from '../theme'
import AzimuthMark from './AzimuthMark'
import { LINE_COLORS } from './lineColors'

/** The time and bearing of one line on the map, and the time of its dashed twin on the skyline. */
export default function LineReading({ line, timezone }) {
  const { t } = useTranslation()
  const format = useFormat()
  const color = LINE_COLORS[line.kind]
  const time = (instant) => format.time(instant, timezone, line.date)

  return (
    <View accessible className='flex-1 items-center'>
      <Text variant='label' color={color}>
        {line.label}
      </Text>
      {line.at ? (
        <>
          <Text variant='heading' isTabular numberOfLines={1} adjustsFontSizeToFit>
            {time(line.at)}
          </Text>
          <View className='flex-row items-center gap-1'>
            <AzimuthMark azimuth={line.azimuth} color={color} />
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
      {line.visible && (
        <Text variant='tag' color={color} isTabular className='pt-0.5 text-center'>
          {t('sun.visible.hills', { time: time(line.visible.at) })}
        </Text>
      )}
    </View>
  )
}
