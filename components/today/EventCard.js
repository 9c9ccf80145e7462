import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import BigFigure from './BigFigure'
import useFormat from '../../hooks/useFormat'
import useIsNarrow from '../../hooks/useIsNarrow'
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
  const isNarrow = useIsNarrow()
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
      <View
        className={
          isNarrow
            ? 'items-start gap-1'
            : 'min-h-[22px] flex-row flex-wrap items-center justify-between gap-1'
        }
      >
        <Text variant='label' color={colors.muted}>
          {t(`sun.short.${event.kind}`)}
        </Text>
        {event.sky && <ScoreTag sky={event.sky} />}
      </View>
      <View>
        {at ? (
          <BigFigure
            text={format.time(at, timezone, date)}
            variant={isNarrow && !format.clock24 ? 'time' : 'figure'}
            unitVariant='strong'
          />
        ) : (
          <Text variant='heading'>{missingEventText(event, format)}</Text>
        )}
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
