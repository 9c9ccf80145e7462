import { useMemo } from 'react'
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg'

import BacklitRidge from './BacklitRidge'
import useSvgId from '../../hooks/useSvgId'
import { elevationMarks, pathThrough } from '../../utils/skyline/drawing'
import SunDisc from '../svg/SunDisc'
import { colors } from '../theme'

const SUN_RADIUS_PX = 12
const WIDEST_GLOW_PX = 170
// The path fades in over this much of the top, so that it does not start at a hard edge.
const FADE_PX = 50

function HeightLine({ frame, y, ...props }) {
  return <Line x2={frame.width} y1={y} y2={y} stroke={colors.ink} {...props} />
}

/** From back to front: the glow, the sun on its path, the ridge, and the path that it hides. */
export default function PanoramaDrawing({ frame, points, sun }) {
  const [glow, trail] = [useSvgId(), useSvgId()]
  const path = useMemo(() => pathThrough(frame, points), [frame, points])
  const isSunHidden = sun.y - SUN_RADIUS_PX > frame.ridge.find(({ x }) => x >= sun.x).y

  return (
    <Svg width={frame.width} height={frame.height}>
      <Defs>
        <RadialGradient id={glow.id}>
          <Stop offset={0} stopColor={colors.action} stopOpacity={0.5} />
          <Stop offset={0.4} stopColor={colors.band.golden} stopOpacity={0.16} />
          <Stop offset={1} stopColor={colors.score.great} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient
          id={trail.id}
          x1={0}
          y1={0}
          x2={0}
          y2={FADE_PX}
          gradientUnits='userSpaceOnUse'
        >
          <Stop offset={0} stopColor={colors.sunlight} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.sunlight} />
        </LinearGradient>
      </Defs>
      {elevationMarks(frame).map(({ elevation, y }) => (
        <HeightLine key={elevation} frame={frame} y={y} strokeOpacity={0.07} />
      ))}
      <Circle cx={sun.x} cy={sun.y} r={Math.min(sun.y, WIDEST_GLOW_PX)} fill={glow.url} />
      <Path d={path} fill='none' stroke={trail.url} strokeWidth={2.2} />
      <SunDisc {...sun} radius={SUN_RADIUS_PX} />
      <BacklitRidge frame={frame} sun={sun} />
      <HeightLine frame={frame} y={frame.yOf(0)} strokeOpacity={0.2} />
      <Path d={path} fill='none' stroke={trail.url} strokeOpacity={0.5} strokeDasharray='2 5' />
      {isSunHidden && (
        <Circle cx={sun.x} cy={sun.y} r={8} fill='none' stroke={colors.sunlight} strokeWidth={2} />
      )}
    </Svg>
  )
}
