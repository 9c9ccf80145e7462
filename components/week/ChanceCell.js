import { View } from 'react-native'

import bestLook from './bestLook'
import ChanceRing from './ChanceRing'
import useFormat from '../../hooks/useFormat'
import useIsNarrow from '../../hooks/useIsNarrow'
import { chanceLabel, chanceTime, withoutEventText } from '../../utils/week/weekText'
import Skeleton from '../Skeleton'
import skyLook from '../sky/skyLook'
import Text from '../Text'
import { colors } from '../theme'

// "12:20 AM +1" needs a second line here.
const breakable = (text) => text.replace(/\u00a0/g, ' ')

/** One sunrise or sunset in the week's table. */
export default function ChanceCell({ chance, isBest, isLoading }) {
  const format = useFormat()
  const isNarrow = useIsNarrow()

  if (!chance.at) {
    return (
      <View className='min-h-14 flex-1 justify-center px-2'>
        <Text variant='caption' color={colors.muted}>
          {withoutEventText(chance, format)}
        </Text>
      </View>
    )
  }

  return (
    <View
      className={`min-h-14 flex-1 flex-row items-center rounded-control border py-1 pl-1.5 ${isNarrow ? 'gap-1.5' : 'gap-2'}`}
      style={bestLook(chance.sky, isBest)}
    >
      <ChanceRing chance={chance} size={isNarrow ? 34 : 40} />
      <View className='flex-1'>
        <Text
          variant={isNarrow || !format.clock24 ? 'strong' : 'heading'}
          color={chance.isOver ? colors.muted : colors.ink}
        >
          {breakable(chanceTime(chance, format))}
        </Text>
        {isLoading ? (
          <Skeleton className='mt-1.5 h-2.5 w-10' />
        ) : (
          <Text variant='tag' color={chance.isOver ? colors.muted : skyLook(chance.sky).color}>
            {chanceLabel(chance, isBest, format)}
          </Text>
        )}
      </View>
    </View>
  )
}
