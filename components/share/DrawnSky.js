import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import GradientFill from '../GradientFill'
import LitRidge from '../svg/LitRidge'
import SunDisc from '../svg/SunDisc'
import { colors, gradients } from '../theme'

const FAR_RIDGE =
  'M0 226 L48 198 L84 208 L160 140 L200 172 L222 164 L298 216 L336 200 L398 230 L456 190 L494 208 L540 184'
const NEAR_RIDGE = 'M0 276 L96 250 L184 272 L262 262 L372 286 L466 256 L540 270 V301 H0 Z'

const SKIES = {
  am: [...gradients.morning, colors.score.great],
  pm: [...gradients.dusk, colors.band.golden],
}

/** Fills its parent with a morning or an evening, for a card that has no photo. */
export default function DrawnSky({ event }) {
  return (
    <View className='absolute inset-0 justify-end'>
      <GradientFill colors={SKIES[event.side]} />
      <View className='-mb-px aspect-[540/300] w-full'>
        <Svg width='100%' height='100%' viewBox='0 0 540 300'>
          {event.polar !== 'night' && (
            <SunDisc x={304} y={192} radius={46} color={colors.sunlight} />
          )}
          <LitRidge edge={FAR_RIDGE} bottom={300} rimWidth={3} />
          <Path d={NEAR_RIDGE} fill={colors.ground} />
        </Svg>
      </View>
    </View>
  )
}
