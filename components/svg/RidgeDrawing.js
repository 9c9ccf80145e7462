import { View } from 'react-native'
import Svg from 'react-native-svg'

import GradientFill from '../GradientFill'
import Icon from '../Icon'
import { colors, gradients } from '../theme'
import LitRidge from './LitRidge'
import SunDisc from './SunDisc'

const RIDGE = 'M0 72 L14 62 L21 66 L37 47 L52 63 L59 59 L72 70 L84 63 L100 73'

/** Rimlight's mark: a sun half behind a ridge, whose edge it lights. */
export default function RidgeDrawing({ size = 132, icon }) {
  return (
    <View
      className='overflow-hidden'
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
      aria-hidden
    >
      <GradientFill colors={gradients.dusk} locations={[0, 0.38, 0.72]} />
      <Svg width={size} height={size} viewBox='0 0 100 100' style={{ position: 'absolute' }}>
        {!icon && <SunDisc x={56} y={55} radius={15} color={colors.action} />}
        <LitRidge edge={RIDGE} bottom={100} rimWidth={1.6} />
      </Svg>
      {icon && (
        <View className='absolute left-[50%] top-[22%]'>
          <Icon name={icon} size={size * 0.26} color={colors.sunlight} />
        </View>
      )}
    </View>
  )
}
