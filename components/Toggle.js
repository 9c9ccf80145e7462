import { Switch } from 'react-native'

import { colors } from './theme'

export default function Toggle({ label, isOn, onChange, disabled }) {
  return (
    <Switch
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: colors.selected, true: colors.on }}
      ios_backgroundColor={colors.selected}
      thumbColor={colors.ink}
    />
  )
}
