import { View } from 'react-native'

import BestCard from './BestCard'
import FadeUp from '../FadeUp'

export default function BestCards({ best, ...props }) {
  if (!best.am && !best.pm) return null

  return (
    <FadeUp>
      <View className='flex-row gap-2.5'>
        <BestCard side='am' chance={best.am} {...props} />
        <BestCard side='pm' chance={best.pm} {...props} />
      </View>
    </FadeUp>
  )
}
