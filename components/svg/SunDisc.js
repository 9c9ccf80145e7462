import { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg'

import useSvgId from '../../hooks/useSvgId'
import { colors } from '../theme'

const GLOW_RADII = 3.6

/** The sun with its glow, for use inside an Svg. */
export default function SunDisc({ x, y, radius = 7, color = colors.ink }) {
  const glow = useSvgId()

  return (
    <G>
      <Defs>
        <RadialGradient id={glow.id}>
          <Stop offset={0.2} stopColor={colors.action} stopOpacity={0.7} />
          <Stop offset={0.5} stopColor={colors.action} stopOpacity={0.28} />
          <Stop offset={1} stopColor={colors.action} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius * GLOW_RADII} fill={glow.url} />
      <Circle cx={x} cy={y} r={radius} fill={color} />
    </G>
  )
}
