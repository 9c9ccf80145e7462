import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { visibleEvent } from '../../utils/sun/visibleEvent'
import { missingEventText, visibleText } from '../../utils/text/sunText'
import Panel from '../Panel'
import ScoreTag from '../sky/ScoreTag'
import Text from '../Text'
import { colors } from '../theme'

/** A sunrise or sunset: its score, its official and visible times, and its bearing. */
export default function EventCard({ site, event }) {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const { date, side, at } = event
  const { timezone } = site.place
  const visible = visibleText(visibleEvent(site, date, side), { timezone, date }, format)

  return (
    <Panel
      className='flex-1 gap-0.5 p-3.5'
      accessibilityHint={t('today.openSkyline')}
      onPress={() => navigation.navigate('Skyline', { date, side })}
    >
      <View className='min-h-[22px] flex-row flex-wrap items-center justify-between gap-1'>
        <Text variant='label' color={colors.muted}>
          {t(`sun.short.${event.kind}`)}
        </Text>
        {event.sky && <ScoreTag sky={event.sky} />}
      </View>
      <View className='grow justify-end'>
        <Text variant={at ? 'figure' : 'heading'}>
          {at ? format.time(at, timezone, date) : missingEventText(event, format)}
        </Text>
        <View className='flex-row flex-wrap gap-x-2'>
          {visible && <Text variant='caption'>{visible}</Text>}
          {at && (
            <Text variant='caption' color={colors.muted}>
              {format.bearing(event.azimuth)}
            </Text>
          )}
        </View>
      </View>
    </Panel>
  )
}
