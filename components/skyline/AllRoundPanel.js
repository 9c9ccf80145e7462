import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import BearingRuler from './BearingRuler'
import useFormat from '../../hooks/useFormat'
import useWidth from '../../hooks/useWidth'
import { landPath, pathThrough, plotTrack } from '../../utils/skyline/drawing'
import { fullFrame } from '../../utils/skyline/frame'
import { dayTrack, directSunMs, sunEdgeAt } from '../../utils/skyline/track'
import GradientFill from '../GradientFill'
import Panel from '../Panel'
import Reading from '../Reading'
import SunDisc from '../svg/SunDisc'
import { colors, gradients } from '../theme'

const HEIGHT_PX = 104

/** The whole skyline under the whole day's path, with the sun where it stands `at` the meeting. */
export default function AllRoundPanel({ site: { place, horizon }, date, at }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { width, onLayout } = useWidth()
  const track = useMemo(() => dayTrack(place, date), [place, date])
  const frame = fullFrame(horizon, track, { width, height: HEIGHT_PX })

  return (
    <Panel>
      <View className='flex-row flex-wrap justify-between gap-3 px-3.5 pt-3.5'>
        <Reading
          label={t('skyline.reading.directSun')}
          value={format.duration(directSunMs(track, horizon))}
          variant='time'
        />
        <Reading
          label={t('skyline.reading.ground')}
          value={format.height(horizon.elevationM)}
          variant='time'
          className='items-end'
        />
      </View>
      <View accessible role='img' aria-label={t('skyline.allRound')} onLayout={onLayout}>
        <GradientFill
          colors={[colors.panel, ...gradients.dusk]}
          locations={[0, 0.25, 0.48, 0.66]}
        />
        <View>
          <Svg width={width} height={HEIGHT_PX}>
            <Path
              d={pathThrough(frame, plotTrack(frame, track))}
              fill='none'
              stroke={colors.sunlight}
              strokeWidth={1.6}
            />
            <SunDisc {...frame.pointOf(sunEdgeAt(place, at))} radius={5} />
            <Path d={landPath(frame)} fill={colors.ground} />
          </Svg>
        </View>
        <View className='-mt-px bg-ground pb-1.5'>
          <BearingRuler frame={frame} />
        </View>
      </View>
    </Panel>
  )
}
