import Text from './Text'
import { colors } from './theme'
import Touchable from './Touchable'

/** A quick pick among several. Give it `role='checkbox'` where more than one can be chosen. */
export default function Chip({ label, isChosen, role = 'radio', className = '', ...props }) {
  return (
    <Touchable
      role={role}
      aria-checked={isChosen}
      className={`min-h-11 min-w-11 items-center justify-center rounded-xl px-3 ${isChosen ? 'bg-action' : 'bg-raised'} ${className}`}
      {...props}
    >
      <Text
        variant='caption'
        color={isChosen ? colors.ground : colors.ink}
        className='font-semibold'
      >
        {label}
      </Text>
    </Touchable>
  )
}
