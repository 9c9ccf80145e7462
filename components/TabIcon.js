import { View } from 'react-native'

import Icon from './Icon'

export default function TabIcon({ name, color, focused }) {
  return (
    <View
      className={`h-[30px] w-12 items-center justify-center rounded-xl ${focused ? 'bg-raised' : ''}`}
    >
      <Icon name={name} size={21} color={color} />
    </View>
  )
}
