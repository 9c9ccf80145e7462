import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { RATINGS } from '../../utils/journal/entry'
import { ratingText } from '../../utils/journal/entryText'
import Icon from '../Icon'
import { colors } from '../theme'

export default function Stars({ rating, size = 14, color = colors.action }) {
  const format = useFormat()

  return (
    <View
      accessible
      role='img'
      aria-label={ratingText(rating, format)}
      className='flex-row gap-0.5'
    >
      {RATINGS.map((star) => (
        <Icon
          key={star}
          name={star <= rating ? 'star' : 'star-outline'}
          size={size}
          color={color}
        />
      ))}
    </View>
  )
}
