import { View } from 'react-native'

import Icon from './Icon'
import Text from './Text'
import { colors, faded } from './theme'

/** A word or two on a tint of their own colour. */
export default function Tag({ label, icon, color = colors.soft, ...props }) {
  return (
    <View
      className='flex-row items-center gap-1 rounded-full px-2 py-[3px]'
      style={{ backgroundColor: faded(color, 0.14) }}
      {...props}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant='tag' color={color}>
        {label}
      </Text>
    </View>
  )
}
