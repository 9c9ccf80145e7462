import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg'

import useSvgId from '../../hooks/useSvgId'
import { colors } from '../theme'

/** A ridge in silhouette whose `edge`, a path from left to right, is lit from behind. */
export default function LitRidge({ edge, bottom, rimWidth }) {
  const rim = useSvgId()

  return (
    <G>
      <Defs>
        <LinearGradient id={rim.id}>
          <Stop offset={0} stopColor={colors.action} stopOpacity={0.1} />
          <Stop offset={0.55} stopColor={colors.ink} />
          <Stop offset={1} stopColor={colors.action} stopOpacity={0.1} />
        </LinearGradient>
      </Defs>
      <Path d={`${edge} V${bottom} H0 Z`} fill={colors.ridge} />
      <Path d={edge} fill='none' stroke={rim.url} strokeWidth={rimWidth} strokeLinejoin='round' />
    </G>
  )
}
