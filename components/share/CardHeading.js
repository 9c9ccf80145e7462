import { View } from 'react-native'

import CardScore from './CardScore'
import CardText from './CardText'
import useFormat from '../../hooks/useFormat'
import { cardHeading } from '../../utils/journal/card'

// A longer name would not fit beside the score in the largest type.
const SHORT_TITLE_CHARACTERS = 12

/** The place and the date, beside the score. */
export default function CardHeading({ card, ink }) {
  const { occasion, title, date } = cardHeading(card, useFormat())

  return (
    <View className='flex-row items-end gap-5'>
      <View className='flex-1'>
        {occasion && (
          <CardText variant='label' color={ink.accent}>
            {occasion}
          </CardText>
        )}
        <CardText
          variant={title.length > SHORT_TITLE_CHARACTERS ? 'longTitle' : 'title'}
          color={ink.main}
          numberOfLines={3}
        >
          {title}
        </CardText>
        <CardText color={ink.quiet}>{date}</CardText>
      </View>
      <CardScore card={card} ink={ink} />
    </View>
  )
}
