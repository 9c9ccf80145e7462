import { useMemo } from 'react'
import { View } from 'react-native'
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg'

import useSvgId from '../../hooks/useSvgId'
import useWidth from '../../hooks/useWidth'
import { shareOf } from '../../utils/numbers'
import { sunArc } from '../../utils/sun/arc'
import SunDisc from '../svg/SunDisc'
import { colors } from '../theme'

// A point every five minutes, in which the sun turns about as far as the horizon's own step.
const STEPS = 288
// Room for the sun's glow over the top of the arc, and for its ring under the bottom.
const HEADROOM_SHARE = 0.16
const FOOTROOM_PX = 6
const LEVEL_SHARE = 0.76

function drawArc(site, date, width, height) {
  const arc = sunArc(site, date, STEPS)
  const level = height * LEVEL_SHARE
  const [above, below] = [level - height * HEADROOM_SHARE, height - level - FOOTROOM_PX]
  const yOf = (value) => level - value * (value >= 0 ? above : below)
  const points = (values) =>
    values
      .map((value, step) => `${((width * step) / STEPS).toFixed(1)},${yOf(value).toFixed(1)}`)
      .join(' ')
  const area = (values) => `M0,${level} ${points(values)} ${width},${level}Z`

  return {
    level,
    sunLine: `M${points(arc.sun)}`,
    sunArea: area(arc.sun),
    ridgeArea: area(arc.ridge),
    sunYAt: (instant) => yOf(arc.heightAt(instant)),
  }
}

/** The sun's height through a clock day, over the ridge, on the Timeline's own time axis. */
export default function SunArc({ site, day, at, height }) {
  const { width, onLayout } = useWidth()
  const [sky, ridgeFill] = [useSvgId(), useSvgId()]
  const drawing = useMemo(
    () => drawArc(site, day.date, width, height),
    [site, day.date, width, height]
  )
  const sun = at && { x: width * shareOf(at, day.from, day.until), y: drawing.sunYAt(at) }

  return (
    <View onLayout={onLayout} style={{ height }}>
      <Svg width={width} height={height}>
        <Defs>
          <ClipPath id={sky.id}>
            <Rect width={width} height={drawing.level} />
          </ClipPath>
          <LinearGradient id={ridgeFill.id}>
            <Stop offset={0} stopColor={colors.ridge} stopOpacity={0} />
            <Stop offset={0.2} stopColor={colors.ridge} />
            <Stop offset={0.8} stopColor={colors.ridge} />
            <Stop offset={1} stopColor={colors.ridge} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Line
          x2={width}
          y1={drawing.level}
          y2={drawing.level}
          stroke={colors.ink}
          strokeOpacity={0.3}
        />
        <G clipPath={sky.url}>
          <Path d={drawing.sunArea} fill={colors.sunlight} fillOpacity={0.14} />
          <Path d={drawing.sunLine} fill='none' stroke={colors.sunlight} strokeWidth={2.2} />
          {sun && <SunDisc {...sun} />}
          <Path d={drawing.ridgeArea} fill={ridgeFill.url} />
        </G>
        <Path
          d={drawing.sunLine}
          fill='none'
          stroke={colors.sunlight}
          strokeOpacity={0.45}
          strokeDasharray='2 4'
        />
        {sun && (
          <Circle cx={sun.x} cy={sun.y} r={5} fill='none' stroke={colors.ink} strokeWidth={1.5} />
        )}
      </Svg>
    </View>
  )
}
