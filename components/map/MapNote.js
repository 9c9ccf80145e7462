import { View } from 'react-native'

import Glass from '../Glass'
import Icon from '../Icon'
import Text from '../Text'
import { colors } from '../theme'
import Touchable from '../Touchable'

/** A line or two over a map, with an optional `{ label, onPress }`. Without one, touches pass through. */
export default function MapNote({ icon, message, detail, action }) {
  return (
    <Glass
      className='max-w-full flex-row items-center gap-2 px-3'
      pointerEvents={action ? 'auto' : 'none'}
    >
      <Icon name={icon} size={16} color={colors.sunlight} />
      <View className='shrink py-2' aria-live='polite'>
        <Text variant={detail ? 'strong' : 'caption'}>{message}</Text>
        {detail && (
          <Text variant='caption' color={colors.soft}>
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable className='min-h-11 justify-center px-1' onPress={action.onPress}>
          <Text variant='strong' color={colors.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Glass>
  )
}
