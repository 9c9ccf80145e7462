import { Children } from 'react'
import { View } from 'react-native'

import Panel from './Panel'
import Text from './Text'
import { colors } from './theme'

/** Rows on one panel with lines between them, under an optional title and over an optional note. */
export default function RowGroup({ title, note, children }) {
  return (
    <View className='gap-2'>
      {title && (
        <Text variant='label' color={colors.muted} role='heading' className='px-1 pt-3'>
          {title}
        </Text>
      )}
      <Panel>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-line' : ''}>
            {row}
          </View>
        ))}
      </Panel>
      {note && (
        <Text variant='caption' color={colors.muted} className='px-1'>
          {note}
        </Text>
      )}
    </View>
  )
}
