import { View } from 'react-native'

import Icon from '../Icon'
import { SYNC_LOOKS } from './syncLooks'

/** Sits in the corner of a thumbnail. */
export default function SyncBadge({ syncState }) {
  const { icon, color } = SYNC_LOOKS[syncState]

  return (
    <View className='absolute right-1.5 top-1.5 rounded-full bg-smoke p-1'>
      <Icon name={icon} size={13} color={color} />
    </View>
  )
}
