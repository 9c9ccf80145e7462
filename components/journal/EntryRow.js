import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { labelledSky } from '../../utils/journal/entrySky'
import { takenTimeText } from '../../utils/journal/entryText'
import { placeName } from '../../utils/places/place'
import ScoreRing from '../sky/ScoreRing'
import Text from '../Text'
import { colors } from '../theme'
import EntryLink from './EntryLink'
import Stars from './Stars'
import Thumbnail from './Thumbnail'

/** One of a day's entries, under the calendar. */
export default function EntryRow({ entry }) {
  const format = useFormat()

  return (
    <EntryLink
      entry={entry}
      className='flex-row items-center gap-3 rounded-panel border border-line bg-panel p-2 pr-4'
    >
      <View className='h-20 w-20 overflow-hidden rounded-control'>
        <Thumbnail entry={entry} />
      </View>
      <View className='flex-1 gap-1'>
        <Text variant='heading' numberOfLines={1}>
          {placeName(entry.place)}
        </Text>
        <Text variant='caption' color={colors.muted} numberOfLines={1}>
          {[takenTimeText(entry, format), entry.note].filter(Boolean).join(' · ')}
        </Text>
        <Stars rating={entry.rating} />
      </View>
      {entry.sky && <ScoreRing sky={labelledSky(entry)} size={44} />}
    </EntryLink>
  )
}
