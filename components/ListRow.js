import { View } from 'react-native'

import Icon from './Icon'
import Text from './Text'
import { colors } from './theme'
import Touchable from './Touchable'

/** A label with a `value` or a control (its children) at the right. Given only `onPress`, a chevron. */
export default function ListRow({
  icon,
  iconColor = colors.muted,
  label,
  labelColor,
  detail,
  value,
  children,
  ...props
}) {
  const Surface = props.onPress ? Touchable : View

  return (
    <Surface className='min-h-[52px] flex-row items-center gap-3 px-4 py-2.5' {...props}>
      {icon && <Icon name={icon} color={iconColor} />}
      <View className='flex-1'>
        <Text color={labelColor}>{label}</Text>
        {Boolean(detail) && (
          <Text variant='caption' color={colors.muted}>
            {detail}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text color={colors.muted} className='max-w-[60%] text-right'>
          {value}
        </Text>
      )}
      {children ??
        (props.onPress && <Icon name='chevron-forward' size={16} color={colors.muted} />)}
    </Surface>
  )
}
