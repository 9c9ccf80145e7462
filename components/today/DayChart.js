import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import useFormat from '../../hooks/useFormat'
import useWidth from '../../hooks/useWidth'
import { clamp, mix } from '../../utils/numbers'
import { bandAt, bandNear } from '../../utils/sun/timeline'
import { MINUTE_MS, roundToMinute } from '../../utils/time/units'
import HourMarks from '../sun/HourMarks'
import SunArc from '../sun/SunArc'
import Timeline from '../sun/Timeline'
import { spacing, DRAG_START_PX } from '../theme'

const ARC_HEIGHT_PX = 124
const SCREEN_READER_STEP_MS = 30 * MINUTE_MS

/** The arc over the timeline. Dragging reads any moment, and a tap opens the nearest band. */
export default function DayChart({ site, day, at, onScrub, onOpenBand }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { width, onLayout } = useWidth()
  const { timezone } = site.place

  const withinDay = (instant) => clamp(roundToMinute(instant), day.from, day.until - MINUTE_MS)
  const instantAtX = (x) => withinDay(mix(day.from, day.until, x / width))
  const reachMs = ((day.until - day.from) * spacing.touch) / 2 / width

  const drag = Gesture.Pan()
    .withTestId('day-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_START_PX, DRAG_START_PX])
    .onUpdate(({ x }) => onScrub(instantAtX(x)))
    .onEnd(() => onScrub(null))
  const tap = Gesture.Tap()
    .withTestId('day-tap')
    .runOnJS(true)
    .maxDistance(DRAG_START_PX)
    .onStart(({ x }) => onOpenBand(bandNear(day, instantAtX(x), reachMs)))

  function stepForScreenReader({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') onOpenBand(bandAt(day, at))
    else onScrub(withinDay(at + (actionName === 'increment' ? 1 : -1) * SCREEN_READER_STEP_MS))
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        onLayout={onLayout}
        accessible
        accessibilityRole='adjustable'
        aria-label={t('today.chart')}
        aria-valuetext={`${format.time(at, timezone)}, ${t(`sun.phase.${bandAt(day, at).phase}`)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }]}
        onAccessibilityAction={stepForScreenReader}
      >
        <SunArc site={site} day={day} at={at} height={ARC_HEIGHT_PX} />
        <Timeline day={day} at={at} />
        <HourMarks day={day} timezone={timezone} />
      </View>
    </GestureDetector>
  )
}
