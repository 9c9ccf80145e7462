import Svg, { G, Path } from 'react-native-svg'

import Icon from '../Icon'

const SIZE_PX = 22
const HALF_SUN = 'M6.5 17 a5.5 5.5 0 0 1 11 0 Z'
const HORIZON_AND_RAYS =
  'M2 20.5 H22 M2 16 H3.5 M20.5 16 H22 M4.6 9.6 L5.8 10.8 M19.4 9.6 L18.2 10.8'
const ARROWS = { sunrise: 'M12 8 V2 M9 5 L12 2 L15 5', sunset: 'M12 2 V8 M9 5 L12 8 L15 5' }
const LIGHT_ICONS = { blueAM: 'moon', bluePM: 'moon', goldenAM: 'sunny', goldenPM: 'sunny' }

export default function PhaseIcon({ phase, color }) {
  if (LIGHT_ICONS[phase]) return <Icon name={LIGHT_ICONS[phase]} size={SIZE_PX} color={color} />

  return (
    <Svg width={SIZE_PX} height={SIZE_PX} viewBox='0 0 24 24' aria-hidden>
      <Path d={HALF_SUN} fill={color} />
      <G fill='none' stroke={color} strokeWidth={2} strokeLinecap='round' strokeLinejoin='round'>
        <Path d={HORIZON_AND_RAYS} />
        <Path d={ARROWS[phase]} />
      </G>
    </Svg>
  )
}
