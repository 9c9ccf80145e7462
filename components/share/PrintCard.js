import { View } from 'react-native'

import CardHeading from './CardHeading'
import CardMark from './CardMark'
import CardTimes from './CardTimes'
import DrawnSky from './DrawnSky'
import { INKS } from './inks'

/** The picture on white paper, captioned like a gallery print. */
export default function PrintCard({ card, photo, isStory }) {
  return (
    <View className={`flex-1 gap-4 bg-soft px-7 ${isStory ? 'pb-28 pt-24' : 'py-7'}`}>
      <View className='flex-1 overflow-hidden p-3'>
        {photo ?? <DrawnSky event={card.event} />}
        <CardMark />
      </View>
      <CardHeading card={card} ink={INKS.paper} />
      <CardTimes card={card} ink={INKS.paper} />
    </View>
  )
}
