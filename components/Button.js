import { ActivityIndicator } from 'react-native'

import Icon from './Icon'
import Text from './Text'
import { colors } from './theme'
import Touchable from './Touchable'

const KINDS = {
  main: { surface: 'bg-action', color: colors.ground },
  second: { surface: 'bg-raised', color: colors.ink },
  quiet: { surface: '', color: colors.muted },
  danger: { surface: 'bg-raised', color: colors.danger },
}

export default function Button({
  label,
  icon,
  kind = 'main',
  isBusy = false,
  disabled = false,
  className = '',
  ...props
}) {
  const { surface, color } = KINDS[kind]

  return (
    <Touchable
      className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${surface} ${className}`}
      disabled={disabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={color} />}
      <Text variant='strong' color={color} className='shrink text-center'>
        {label}
      </Text>
    </Touchable>
  )
}
