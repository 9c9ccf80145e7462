import Svg, { Circle, Line } from 'react-native-svg'

import { colors } from '../theme'

/** A small compass with one line on it, as the key to that line on the map. */
export default function AzimuthMark({ azimuth, color }) {
  return (
    <Svg width={16} height={16} viewBox='-8 -8 16 16' aria-hidden>
      <Circle r={7} fill='none' stroke={colors.muted} strokeOpacity={0.6} />
      <Line
        y2={-7}
        transform={`rotate(${azimuth})`}
        stroke={color}
        strokeWidth={2}
        strokeLinecap='round'
      />
      <Circle r={1.8} fill={color} />
    </Svg>
  )
}
