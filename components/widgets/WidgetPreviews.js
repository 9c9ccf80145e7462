import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { sunOnArc } from '../../utils/glance/read'
import ArcDrawing from '../sun/ArcDrawing'
import Timeline from '../sun/Timeline'
import Text from '../Text'
import { colors } from '../theme'
import FrameTimer from './FrameTimer'
import GlanceRing from './GlanceRing'
import Ticker from './Ticker'
import WidgetTile from './WidgetTile'
import { joined } from '../../utils/text/joined'

const TIMELINE_PX = 8

function SunTracker({ name, frame, day, now }) {
  const { t } = useTranslation()
  const shares = (heights) => heights.map((height) => height / 100)
  const score =
    frame.sky && `${frame.sky.score} ${frame.sky.hidden ? frame.verdict : frame.sky.label}`

  return (
    <WidgetTile name={t('widgets.names.sunTracker')} frame={frame} hasSky>
      <View className='flex-row justify-between gap-3'>
        <View className='flex-1'>
          <FrameTimer frame={frame} />
        </View>
        <View className='flex-1 items-end'>
          <Text variant='caption' numberOfLines={1}>
            {name}
          </Text>
          <Text variant='caption' className='text-right font-semibold'>
            {frame.eventLine}
          </Text>
          <Text variant='caption' className='text-right'>
            {joined([score, frame.asOf], ' · ')}
          </Text>
        </View>
      </View>
      <ArcDrawing
        arc={{ sun: shares(day.sun), ridge: shares(day.ridge) }}
        sun={sunOnArc(day, now)}
        height={76}
      />
      <Timeline day={day} at={now} height={TIMELINE_PX} />
    </WidgetTile>
  )
}

function NextLight({ name, frame, day, now }) {
  const { t } = useTranslation()

  return (
    <WidgetTile name={t('widgets.names.nextLight')} frame={frame} hasSky className='flex-1'>
      <FrameTimer frame={frame} />
      <View>
        <Text variant='caption' numberOfLines={1}>
          {name}
        </Text>
        <Text variant='caption'>{frame.eventLine}</Text>
      </View>
      <Timeline day={day} at={now} height={TIMELINE_PX} />
    </WidgetTile>
  )
}

function Sky({ frame }) {
  const { t } = useTranslation()

  return (
    <WidgetTile name={t('widgets.names.sky')} frame={frame} className='flex-1'>
      <GlanceRing sky={frame.sky} size={54} />
      <View>
        <Text variant='label' color={colors.muted}>
          {frame.outing}
        </Text>
        {frame.sky && (
          <Text variant='heading' color={frame.sky.color}>
            {frame.sky.label}
          </Text>
        )}
        <Text variant='caption' color={colors.muted}>
          {frame.verdict}
        </Text>
        {frame.asOf && (
          <Text variant='tag' color={colors.action}>
            {frame.asOf}
          </Text>
        )}
      </View>
    </WidgetTile>
  )
}

function LockScreen({ frame, day, now }) {
  const { t } = useTranslation()

  return (
    <WidgetTile name={t('widgets.lockScreen')} frame={frame}>
      <View className='flex-row items-center justify-between gap-8'>
        <View className='flex-1'>
          <Text variant='strong'>
            {frame.title} {frame.target && <Ticker variant='strong' target={frame.target} />}
          </Text>
          <Text variant='caption' color={colors.muted}>
            {frame.eventLine}
          </Text>
          <Timeline day={day} at={now} height={TIMELINE_PX} />
        </View>
        <GlanceRing sky={frame.sky} size={54} />
      </View>
    </WidgetTile>
  )
}

/** The widgets, drawn from the glance's own `frame` and `day` for a place's `name`. */
export default function WidgetPreviews(props) {
  return (
    <>
      <SunTracker {...props} />
      <View className='min-h-[190px] flex-row gap-2.5'>
        <NextLight {...props} />
        <Sky {...props} />
      </View>
      <LockScreen {...props} />
    </>
  )
}
