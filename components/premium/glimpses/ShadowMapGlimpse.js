import Svg, { G, Path, Rect } from 'react-native-svg'

import SunDisc from '../../svg/SunDisc'
import { colors } from '../../theme'

// Seen from above, as x, y, width, depth and the length of the shadow.
const BUILDINGS = [
  [78, 6, 44, 34, 30],
  [150, 2, 30, 38, 46],
  [222, 10, 52, 30, 26],
  [300, 4, 40, 36, 36],
  [96, 68, 34, 34, 52],
  [186, 66, 46, 30, 34],
  [276, 68, 30, 36, 44],
  [50, 128, 48, 34, 28],
  [134, 130, 38, 30, 40],
  [226, 128, 56, 34, 30],
]
// A shadow falls this far down the drawing for each step to the right.
const SHADOW_SLOPE = 0.35

function shadowPath([x, y, width, depth, length]) {
  const drop = length * SHADOW_SLOPE
  return `M${x + width} ${y} l${length} ${drop} v${depth} h${-width} l${-length} ${-drop} Z`
}

export default function ShadowMapGlimpse() {
  return (
    <Svg width='100%' height='100%' viewBox='0 0 360 164' preserveAspectRatio='xMinYMid slice'>
      <Rect width={360} height={164} fill={colors.band.golden} opacity={0.62} />
      <G transform='rotate(-8 180 82)'>
        <Path d={BUILDINGS.map(shadowPath).join(' ')} fill={colors.band.night} opacity={0.9} />
        {BUILDINGS.map(([x, y, width, depth]) => (
          <Rect key={x} x={x} y={y} width={width} height={depth} fill={colors.sunlight} />
        ))}
      </G>
      <SunDisc x={32} y={66} radius={13} />
    </Svg>
  )
}
