import { View } from 'react-native'

import GradientFill from '../GradientFill'
import Panel from '../Panel'
import Text from '../Text'
import { colors } from '../theme'

/** The frame of a widget's preview, over the name that it has in the system's picker. */
export default function WidgetTile({ name, frame, hasSky = false, className = '', children }) {
  return (
    <View
      accessible
      role='img'
      aria-label={`${name}. ${frame.summary}`}
      className={`gap-1.5 ${className}`}
    >
      <Panel className='grow justify-between gap-1 p-3.5'>
        {hasSky && <GradientFill colors={frame.gradient} />}
        {children}
      </Panel>
      <Text variant='caption' color={colors.muted} className='text-center'>
        {name}
      </Text>
    </View>
  )
}
