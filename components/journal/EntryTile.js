import { memo } from 'react'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import Text from '../Text'
import EntryLink from './EntryLink'
import Scrim from './Scrim'
import StarCount from './StarCount'
import Thumbnail from './Thumbnail'

function EntryTile({ entry }) {
  const format = useFormat()

  return (
    <EntryLink entry={entry} className='aspect-square justify-end rounded-control'>
      <Thumbnail entry={entry} />
      <Scrim from={0.6} />
      <View className='flex-row flex-wrap items-center justify-between px-2 pb-1.5'>
        <Text variant='tag'>{format.date(entry.date, 'shortDayMonth')}</Text>
        <StarCount rating={entry.rating} variant='tag' />
      </View>
    </EntryLink>
  )
}

export default memo(EntryTile)
