import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { photoCountText } from '../../utils/journal/entryText'
import Text from '../Text'
import { colors } from '../theme'
import Touchable from '../Touchable'
import Scrim from './Scrim'
import Thumbnail from './Thumbnail'

/** A day of the journal's calendar. Its `marking` is `{ entries, isChosen }` if it has photos. */
export default function CalendarDay({ date, marking, onPress }) {
  const format = useFormat()

  if (!marking?.entries) {
    return (
      <View className='h-14 justify-center'>
        <Text color={colors.muted} maxFontSizeMultiplier={1.5}>
          {date.day}
        </Text>
      </View>
    )
  }

  const { entries, isChosen } = marking
  return (
    <Touchable
      className={`h-14 w-full rounded-control border-2 ${isChosen ? 'border-action' : 'border-transparent'}`}
      aria-label={`${format.date(date.dateString)}, ${photoCountText(entries.length, format)}`}
      aria-selected={isChosen}
      onPress={() => onPress(date)}
    >
      <View className='flex-1 items-center justify-end overflow-hidden rounded-xl pb-0.5'>
        <Thumbnail entry={entries[0]} />
        <Scrim from={0.4} />
        <Text variant='tag'>{date.day}</Text>
        {entries.length > 1 && (
          <View className='absolute right-0.5 top-0.5 min-w-4 items-center rounded-full bg-ink px-1'>
            <Text variant='tag' color={colors.ground} allowFontScaling={false}>
              {entries.length}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  )
}
