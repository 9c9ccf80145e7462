import Glass from '../Glass'
import Icon from '../Icon'
import Text from '../Text'
import { colors } from '../theme'
import Touchable from '../Touchable'

/** A line or two over a map, with an optional `{ label, onPress }`. Without one, touches pass through. */
export default function MapNote({ icon, message, action }) {
  return (
    <Glass
      className='max-w-full flex-row items-center gap-2 px-3'
      pointerEvents={action ? 'auto' : 'none'}
    >
      <Icon name={icon} size={16} color={colors.sunlight} />
      <Text variant='caption' aria-live='polite' className='shrink py-2'>
        {message}
      </Text>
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
