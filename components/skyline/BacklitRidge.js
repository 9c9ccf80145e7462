import { Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg'

import useSvgId from '../../hooks/useSvgId'
import { landPath, pathThrough } from '../../utils/skyline/drawing'
import { colors } from '../theme'

const RIM_REACH_PX = 190
const HAZE_REACH_PX = 90

/** The skyline in silhouette. Its edge catches the light where the `sun` is near. */
export default function BacklitRidge({ frame, sun }) {
  const [rock, haze, rim] = [useSvgId(), useSvgId(), useSvgId()]
  const edge = pathThrough(frame, frame.ridge)
  const land = landPath(frame)
  const aroundSun = { cx: sun.x, cy: sun.y, gradientUnits: 'userSpaceOnUse' }

  return (
    <G>
      <Defs>
        <LinearGradient id={rock.id} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.35} stopColor={colors.ridge} />
          <Stop offset={1} stopColor={colors.ground} />
        </LinearGradient>
        <RadialGradient id={haze.id} r={HAZE_REACH_PX} {...aroundSun}>
          <Stop offset={0} stopColor={colors.band.golden} stopOpacity={0.3} />
          <Stop offset={0.4} stopColor={colors.score.great} stopOpacity={0.07} />
          <Stop offset={1} stopColor={colors.score.great} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={rim.id} r={RIM_REACH_PX} {...aroundSun}>
          <Stop offset={0} stopColor={colors.ink} />
          <Stop offset={0.3} stopColor={colors.sunlight} stopOpacity={0.85} />
          <Stop offset={1} stopColor={colors.action} stopOpacity={0.18} />
        </RadialGradient>
      </Defs>
      <Path d={land} fill={rock.url} />
      <Path d={land} fill={haze.url} />
      <Path d={edge} fill='none' stroke={rim.url} strokeWidth={1.6} strokeLinejoin='round' />
    </G>
  )
}
