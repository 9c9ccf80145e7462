import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import GradientFill from '../GradientFill'
import { colors, gradients } from '../theme'
import LitRidge from './LitRidge'
import SunDisc from './SunDisc'

const FAR_RIDGE =
  'M0 172 L38 150 L62 158 L118 104 L146 128 L160 122 L214 164 L240 152 L286 178 L330 146 L356 160 L390 142'
const NEAR_RIDGE = 'M0 214 L70 192 L132 212 L190 204 L268 226 L336 200 L390 212'

/** Fills its parent with a dusk sky, and sets mountains along its bottom edge. */
export default function Landscape() {
  return (
    <View className='absolute inset-0 justify-end overflow-hidden' aria-hidden>
      <GradientFill colors={[...gradients.dusk, colors.ground]} locations={[0, 0.45, 0.85, 0.98]} />
      <View className='aspect-[390/250] w-full'>
        <Svg width='100%' height='100%' viewBox='0 0 390 250'>
          <SunDisc x={218} y={142} radius={38} color={colors.sunlight} />
          <LitRidge edge={FAR_RIDGE} bottom={250} rimWidth={2.5} />
          <Path d={`${NEAR_RIDGE} V251 H0 Z`} fill={colors.ground} />
        </Svg>
      </View>
    </View>
  )
}
