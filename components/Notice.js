import { View } from 'react-native'

import Button from './Button'
import Icon from './Icon'
import Text from './Text'
import { colors, faded } from './theme'

/** Something the user should know, with an optional `{ label, onPress }` that puts it right. */
export default function Notice({ icon = 'alert-circle', color = colors.action, message, action }) {
  return (
    <View
      className='gap-3 rounded-panel border p-3.5'
      style={{ backgroundColor: faded(color, 0.1), borderColor: faded(color, 0.3) }}
    >
      <View className='flex-row items-center gap-3'>
        <Icon name={icon} color={color} />
        <Text variant='caption' role='alert' className='flex-1'>
          {message}
        </Text>
      </View>
      {action && <Button kind='second' {...action} />}
    </View>
  )
}
