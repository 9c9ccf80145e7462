import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { sunPosition } from '../../utils/sun/position'
import { solarDay } from '../../utils/sun/solarDay'
import { polarEndText } from '../../utils/text/sunText'
import Icon from '../Icon'
import Panel from '../Panel'
import Text from '../Text'
import { colors } from '../theme'

/** For a day with no sunset: how near the sun comes to the horizon, and when it next crosses it. */
export default function PolarPanel({ place, date }) {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const day = solarDay(place, date)
  const isNight = day.polar === 'night'
  const nearestAt = isNight ? day.solarNoon : day.endsAt

  return (
    <Panel
      accessibilityHint={t('today.openSkyline')}
      onPress={() => navigation.navigate('Skyline', { date, side: isNight ? 'am' : 'pm' })}
      className='flex-row items-center gap-3.5 p-3.5'
    >
      <View className='h-14 w-14 items-center justify-center rounded-full bg-raised'>
        <Icon
          name={isNight ? 'moon' : 'sunny'}
          size={26}
          color={isNight ? colors.band.day : colors.action}
        />
      </View>
      <View className='flex-1 gap-0.5'>
        <Text variant='label' color={colors.muted}>
          {t(`sun.polar.${day.polar}`)}
        </Text>
        <Text variant='heading'>{polarEndText(place, day, format)}</Text>
        <Text variant='caption' color={colors.muted}>
          {t(`today.nearestHorizon.${day.polar}`, {
            degrees: format.number(Math.abs(sunPosition(place, nearestAt).elevation), 1),
            time: format.time(nearestAt, place.timezone, date),
          })}
        </Text>
      </View>
    </Panel>
  )
}
