import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Card from './Card'
import cardSize from './cardSize'

/** The card, shrunk to fit the room that the screen has left. */
export default function CardPreview({ card, look }) {
  const { t } = useTranslation()
  const [room, setRoom] = useState(null)
  const size = cardSize(look.shape)
  const scale = room && Math.min(room.width / size.width, room.height / size.height)

  return (
    <View
      accessible
      role='img'
      accessibilityHint={t('share.preview')}
      className='flex-1 items-center justify-center overflow-hidden'
      onLayout={(event) => setRoom(event.nativeEvent.layout)}
    >
      {room && (
        <View
          className='absolute overflow-hidden rounded-[28px]'
          style={[size, { transform: [{ scale }] }]}
        >
          <Card card={card} look={look} />
          <View className='absolute inset-0 rounded-[28px] border-2 border-line' />
        </View>
      )}
    </View>
  )
}
