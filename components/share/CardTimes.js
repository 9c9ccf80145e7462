import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { cardTimes } from '../../utils/journal/card'
import { faded } from '../theme'
import CardText from './CardText'

export default function CardTimes({ card, ink }) {
  const times = cardTimes(card, useFormat())
  if (times.length === 0) return null

  return (
    <View
      className='flex-row flex-wrap justify-between gap-3 border-t pt-4'
      style={{ borderColor: faded(ink.main, 0.25) }}
    >
      {times.map(({ label, value }) => (
        <View key={label}>
          <CardText variant='label' color={ink.quiet}>
            {label}
          </CardText>
          <CardText color={ink.main}>{value}</CardText>
        </View>
      ))}
    </View>
  )
}
