import { TextInput, View } from 'react-native'

import FieldError from './FieldError'
import Text from './Text'
import { colors, radii } from './theme'

const INPUT_STYLE = {
  minHeight: 48,
  paddingHorizontal: 14,
  paddingVertical: 12,
  borderWidth: 1,
  borderRadius: radii.control,
  backgroundColor: colors.raised,
  color: colors.ink,
  fontSize: 16,
}
const MULTILINE_STYLE = { minHeight: 96, textAlignVertical: 'top' }

/** A labelled text field with its error or hint under it. In a Sheet, `Input` is BottomSheetTextInput. */
export default function Field({ label, error, hint, Input = TextInput, className = '', ...props }) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant='label' color={colors.muted} className='px-1' aria-hidden>
        {label}
      </Text>
      <Input
        aria-label={label}
        style={[
          INPUT_STYLE,
          props.multiline && MULTILINE_STYLE,
          { borderColor: error ? colors.danger : colors.line },
        ]}
        placeholderTextColor={colors.muted}
        selectionColor={colors.action}
        keyboardAppearance='dark'
        {...props}
      />
      {error && <FieldError>{error}</FieldError>}
      {!error && hint && (
        <Text variant='caption' color={colors.muted} className='px-1'>
          {hint}
        </Text>
      )}
    </View>
  )
}
