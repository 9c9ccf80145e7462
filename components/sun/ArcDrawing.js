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
import SunDisc from '../svg/SunDisc'
import { colors } from '../theme'

// Shares of the height. The sun's glow needs room over the arc, and its ring under it.
const TOP = 0.16
const LEVEL = 0.76
const BOTTOM = 0.94
// The night is drawn squeezed, so a sun lower than this would wrongly glow over the horizon.
const LAST_GLOW = -0.2
// A midnight sun stands on the chart's edge, and shines into the margin.
const BLEED_PX = 16

function yOf(value, height) {
  return height * (LEVEL - value * (value >= 0 ? LEVEL - TOP : BOTTOM - LEVEL))
}

function pathsOf(arc, width, height) {
  const level = yOf(0, height)
  const point = (value, step, { length }) =>
    `${((width * step) / (length - 1)).toFixed(1)},${yOf(value, height).toFixed(1)}`
  const area = (values) => `M0,${level} ${values.map(point).join(' ')} ${width},${level}Z`

  return {
    sunLine: `M${arc.sun.map(point).join(' ')}`,
    sunArea: area(arc.sun),
    ridge: area(arc.ridge),
  }
}

/** Draws an arc's `sun` and `ridge` heights (−1 to 1), with the `sun` at `{ x, y }` on that scale. */
export default function ArcDrawing({ arc, sun, height }) {
  const { width, onLayout } = useWidth()
  const [sky, ridgeFill] = [useSvgId(), useSvgId()]
  const paths = useMemo(() => pathsOf(arc, width, height), [arc, width, height])
  const level = yOf(0, height)
  const disc = { x: width * sun.x, y: yOf(sun.y, height) }

  return (
    <View onLayout={onLayout} style={{ height }}>
      <Svg
        width={width + 2 * BLEED_PX}
        height={height}
        viewBox={`${-BLEED_PX} 0 ${width + 2 * BLEED_PX} ${height}`}
        style={{ position: 'absolute', left: -BLEED_PX }}
      >
        <Defs>
          <ClipPath id={sky.id}>
            <Rect x={-BLEED_PX} width={width + 2 * BLEED_PX} height={level} />
          </ClipPath>
          <LinearGradient id={ridgeFill.id}>
            <Stop offset={0} stopColor={colors.ridge} stopOpacity={0} />
            <Stop offset={0.2} stopColor={colors.ridge} />
            <Stop offset={0.8} stopColor={colors.ridge} />
            <Stop offset={1} stopColor={colors.ridge} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Line x2={width} y1={level} y2={level} stroke={colors.ink} strokeOpacity={0.3} />
        <G clipPath={sky.url}>
          <Path d={paths.sunArea} fill={colors.sunlight} fillOpacity={0.14} />
          <Path d={paths.sunLine} fill='none' stroke={colors.sunlight} strokeWidth={2.2} />
          {sun.y > LAST_GLOW && <SunDisc {...disc} />}
          <Path d={paths.ridge} fill={ridgeFill.url} />
        </G>
        {/* These two show through where the ridge or the earth hides the sun. */}
        <Path
          d={paths.sunLine}
          fill='none'
          stroke={colors.sunlight}
          strokeOpacity={0.45}
          strokeDasharray='2 4'
        />
        <Circle cx={disc.x} cy={disc.y} r={4} fill='none' stroke={colors.ink} strokeWidth={1.5} />
      </Svg>
    </View>
  )
}
