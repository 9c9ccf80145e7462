import Svg, { Circle, Path } from 'react-native-svg'

import LitRidge from '../../svg/LitRidge'
import SunDisc from '../../svg/SunDisc'
import { colors } from '../../theme'

const RIDGE = 'M0 140 L44 122 L70 130 L116 104 L156 132 L196 122 L250 142 L304 124 L360 138'
const DAY_ARC = 'M0 20 Q130 14 236 78'
const GOLDEN_ARC = 'M236 78 Q280 105 316 142'
const HOUR_MARKS = [
  [63, 22],
  [181, 50],
  [236, 78],
]
const VIEWFINDER = 'M98 18 v-8 h10 M140 10 h10 v8 M150 46 v8 h-10 M108 54 h-10 v-8'

export default function SunPathGlimpse() {
  return (
    <Svg width='100%' height='100%' viewBox='0 0 360 164' preserveAspectRatio='xMidYMax slice'>
      <Path d={DAY_ARC} fill='none' stroke={colors.ink} strokeWidth={2} strokeDasharray='2 6' />
      <Path d={GOLDEN_ARC} fill='none' stroke={colors.action} strokeWidth={5} />
      {HOUR_MARKS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={4.5} fill={colors.ink} />
      ))}
      <SunDisc x={124} y={32} radius={10} />
      <Path d={VIEWFINDER} fill='none' stroke={colors.ink} strokeWidth={1.5} />
      <LitRidge edge={RIDGE} bottom={165} rimWidth={2} />
    </Svg>
  )
}
