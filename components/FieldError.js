import Text from './Text'
import { colors } from './theme'

export default function FieldError({ children }) {
  return (
    <Text variant='caption' color={colors.danger} role='alert' className='px-1'>
      {children}
    </Text>
  )
}
