import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { photoCountText } from '../../utils/journal/entryText'
import { GRID_COLUMNS } from '../../utils/journal/groups'
import { capitalise } from '../../utils/text/format'
import Text from '../Text'
import { colors } from '../theme'
import EntryCover from './EntryCover'
import EntryTile from './EntryTile'

function MonthHeading({ month, count }) {
  const format = useFormat()

  return (
    <View className='flex-row flex-wrap items-baseline justify-between px-1 pb-1 pt-4'>
      <Text variant='heading' role='heading'>
        {capitalise(format.date(month, 'monthYear'))}
      </Text>
      <Text variant='caption' color={colors.muted}>
        {photoCountText(count, format)}
      </Text>
    </View>
  )
}

/** One of `gridRows`. */
export default function GridRow({ row }) {
  if (row.kind === 'month') return <MonthHeading month={row.month} count={row.count} />
  if (row.kind === 'cover') return <EntryCover entry={row.entry} />

  return (
    <View className='flex-row gap-1.5'>
      {Array.from({ length: GRID_COLUMNS }, (_, column) => (
        <View key={row.entries[column]?.id ?? column} className='flex-1'>
          {row.entries[column] && <EntryTile entry={row.entries[column]} />}
        </View>
      ))}
    </View>
  )
}
