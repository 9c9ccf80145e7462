import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { labelledSky } from '../../utils/journal/entrySky'
import { placeName } from '../../utils/places/place'
import { capitalise } from '../../utils/text/format'
import ScoreRing from '../sky/ScoreRing'
import Text from '../Text'
import EntryLink from './EntryLink'
import Scrim from './Scrim'
import Stars from './Stars'
import Thumbnail from './Thumbnail'

/** The newest entry, across the whole grid. */
export default function EntryCover({ entry }) {
  const format = useFormat()

  return (
    <EntryLink entry={entry} className='aspect-[3/2] justify-end rounded-panel'>
      <Thumbnail entry={entry} isLarge />
      <Scrim from={0.48} />
      <View className='flex-row items-center gap-3 p-3.5'>
        <View className='flex-1 gap-0.5'>
          <Text variant='heading' numberOfLines={1}>
            {placeName(entry.place)}
          </Text>
          <View className='flex-row flex-wrap items-center gap-x-2'>
            <Text variant='caption'>{capitalise(format.date(entry.date, 'short'))}</Text>
            <Stars rating={entry.rating} size={12} />
          </View>
        </View>
        {entry.sky && <ScoreRing sky={labelledSky(entry)} size={44} />}
      </View>
    </EntryLink>
  )
}
