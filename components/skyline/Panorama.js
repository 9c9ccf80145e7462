import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import BearingRuler from './BearingRuler'
import PanoramaDrawing from './PanoramaDrawing'
import PanoramaLabels from './PanoramaLabels'
import useFormat from '../../hooks/useFormat'
import { momentNear, plotTrack } from '../../utils/skyline/drawing'
import { meetingFrame } from '../../utils/skyline/frame'
import { meetingTrack, sunEdgeAt } from '../../utils/skyline/track'
import { DRAG_START_PX } from '../theme'

const SCREEN_HEIGHT_SHARE = 0.34

/** The skyline toward a sunrise or sunset, with the sun's path over it. A drag moves the sun. */
export default function Panorama({ site, meeting, scrubbedAt, onScrub }) {
  const { t } = useTranslation()
  const format = useFormat()
  const screen = useSafeAreaFrame()
  const { place } = site

  const frame = useMemo(() => {
    const height = Math.round(screen.height * SCREEN_HEIGHT_SHARE)
    return meetingFrame(site, meeting, { width: screen.width, height })
  }, [site, meeting, screen])
  const points = useMemo(
    () => plotTrack(frame, meetingTrack(place, meeting)),
    [frame, place, meeting]
  )
  const sun = sunEdgeAt(place, scrubbedAt ?? meeting.at)

  const drag = Gesture.Pan()
    .withTestId('skyline-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_START_PX, DRAG_START_PX])
    .onUpdate((finger) => onScrub(momentNear(frame, points, finger)))
    .onEnd(() => onScrub(null))

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role='img'
        aria-label={t('skyline.chart', { bearing: format.bearing(sun.azimuth) })}
      >
        <PanoramaDrawing frame={frame} points={points} sun={frame.pointOf(sun)} />
        <PanoramaLabels frame={frame} points={points} place={place} meeting={meeting} />
        <View className='-mt-px bg-ground'>
          <BearingRuler frame={frame} />
        </View>
      </View>
    </GestureDetector>
  )
}
