import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { ratingText } from '../../utils/journal/entryText'
import Icon from '../Icon'
import Text from '../Text'
import { colors } from '../theme'

const STAR_SIZES = { tag: 11, strong: 13, figure: 20 }

/** "4.2 ★", where five stars would not fit or the rating is an average. */
export default function StarCount({ rating, variant = 'strong' }) {
  const format = useFormat()

  return (
    <View
      accessible
      role='img'
      aria-label={ratingText(rating, format)}
      className='flex-row items-center gap-1'
    >
      <Text variant={variant}>{format.number(rating, 1)}</Text>
      <Icon name='star' size={STAR_SIZES[variant]} color={colors.action} />
    </View>
  )
}
