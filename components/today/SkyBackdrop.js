import { View } from 'react-native'

import { skyGradient } from '../../utils/sky/gradient'
import { sunPosition } from '../../utils/sun/position'
import GradientFill from '../GradientFill'
import { colors } from '../theme'

/** The sky's colours at an instant. They are warmest at the arc's horizon and fade under the panels. */
export default function SkyBackdrop({ place, at }) {
  const sky = skyGradient(sunPosition(place, at).elevation)

  return (
    <View className='pointer-events-none absolute inset-x-0 -bottom-24 top-0'>
      {/* Pulling down to refresh shows more sky. */}
      <View
        className='absolute inset-x-0 bottom-full h-[800px]'
        style={{ backgroundColor: sky[0] }}
      />
      <GradientFill colors={[...sky, colors.ground]} locations={[0, 0.4, 0.68, 1]} />
    </View>
  )
}
