import { Fragment, memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import ChartLabel from './ChartLabel'
import useFormat from '../../hooks/useFormat'
import { clearSideX, elevationMarks, timeMarks } from '../../utils/skyline/drawing'
import { sunEdgeAt } from '../../utils/skyline/track'

function Dot({ x, y, className }) {
  return (
    <View
      className={`absolute h-2 w-2 rounded-full ${className}`}
      style={{ left: x - 4, top: y - 4 }}
    />
  )
}

function PanoramaLabels({ frame, points, place, meeting }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { timezone } = place
  const { official } = meeting
  const pointAt = (instant) => frame.pointOf(sunEdgeAt(place, instant))
  const officialPoint = official.at && pointAt(official.at)
  const meetingPoint = pointAt(meeting.at)
  const taken = [meetingPoint, officialPoint].filter(Boolean)
  const scaleX = clearSideX(frame, points)

  return (
    <View className='pointer-events-none absolute inset-0 overflow-hidden'>
      {elevationMarks(frame).map(({ elevation, y }) => (
        <ChartLabel key={elevation} x={scaleX} y={y - 9}>{`${elevation}°`}</ChartLabel>
      ))}
      {timeMarks(frame, points, { timezone, taken }).map(({ at, x, y, label }) => (
        <Fragment key={at}>
          <Dot x={x} y={y} className='bg-sunlight' />
          <ChartLabel {...label}>{format.time(at, timezone)}</ChartLabel>
        </Fragment>
      ))}
      {officialPoint && official.at !== meeting.at && (
        <>
          <Dot {...officialPoint} className='border border-ink bg-ridge' />
          <ChartLabel
            x={officialPoint.x}
            y={Math.max(officialPoint.y, meetingPoint.y) + 20}
            className='overflow-hidden rounded-lg bg-smoke px-2 py-0.5'
          >
            {t('skyline.officialAt', { time: format.time(official.at, timezone, official.date) })}
          </ChartLabel>
        </>
      )}
    </View>
  )
}

// The labels stay put while a drag moves the sun.
export default memo(PanoramaLabels)
