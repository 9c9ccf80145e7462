import { View } from 'react-native'

import Text from './Text'
import { colors } from './theme'

/** A value under a small upper-case label. */
export default function Reading({ label, value, variant = 'strong', className = '' }) {
  return (
    <View accessible className={`gap-0.5 ${className}`}>
      <Text variant='label' color={colors.muted}>
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
    </View>
  )
}
