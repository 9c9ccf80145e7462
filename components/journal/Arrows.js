import { View } from 'react-native'

import RoundButton from '../RoundButton'

/** A pair of arrows through time. `back` and `forward` are each `{ label, disabled, onPress }`. */
export default function Arrows({ back, forward }) {
  return (
    <View className='flex-row'>
      <RoundButton icon='chevron-back' surface='transparent' {...back} />
      <RoundButton icon='chevron-forward' surface='transparent' {...forward} />
    </View>
  )
}
