import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import SpotSummary from './SpotSummary'
import SpotSunset from './SpotSunset'
import SwipeToDelete from './SwipeToDelete'
import useIsNarrow from '../../hooks/useIsNarrow'
import useOpenToday from '../../hooks/useOpenToday'
import GradientFill from '../GradientFill'
import Panel from '../Panel'
import skyLook from '../sky/skyLook'
import Text from '../Text'
import { faded } from '../theme'

const TOP_LEFT = { x: 0, y: 0 }
const BOTTOM_MIDDLE = { x: 0.75, y: 1 }

/** A row of the Spots list. A tap opens the Spot on Today. */
export default function SpotCard({ row, isBest, onEdit, onDelete }) {
  const { t } = useTranslation()
  const openToday = useOpenToday()
  const isNarrow = useIsNarrow()
  const isSwiping = useRef(false)
  const { site, sunset, isTomorrow, awayM } = row
  const { color } = skyLook(sunset.sky)

  const mark = isBest && (
    <Text variant='label' color={color}>
      {isTomorrow ? t('spots.bestTomorrow') : t('spots.bestTonight')}
    </Text>
  )

  function noteSwiping(isOutOfPlace) {
    isSwiping.current = isOutOfPlace
  }

  // Letting go after a swipe is no tap.
  function open() {
    if (!isSwiping.current) openToday({ place: site.place })
  }

  return (
    <SwipeToDelete onSwiping={noteSwiping} onDelete={onDelete}>
      <Panel
        className='min-h-[88px] justify-center gap-1 p-3.5'
        style={isBest && { borderColor: faded(color, 0.45) }}
        accessibilityHint={t('spots.opensToday')}
        onPress={open}
        onLongPress={onEdit}
      >
        {isBest && (
          <GradientFill
            colors={[faded(color, 0.16), faded(color, 0)]}
            start={TOP_LEFT}
            end={BOTTOM_MIDDLE}
          />
        )}
        {isNarrow && mark}
        <View className='flex-row items-center gap-3'>
          <SpotSummary site={site} sky={sunset.sky} awayM={awayM} mark={!isNarrow && mark} />
          <SpotSunset site={site} sunset={sunset} isTomorrow={isTomorrow} />
        </View>
      </Panel>
    </SwipeToDelete>
  )
}
