import { View } from 'react-native'

import CardHeading from './CardHeading'
import CardMark from './CardMark'
import CardTimes from './CardTimes'
import DrawnSky from './DrawnSky'
import { INKS } from './inks'
import Scrim from '../journal/Scrim'

/** The picture from edge to edge, with the words along its foot. */
export default function HorizonCard({ card, photo, isStory }) {
  return (
    <View className='flex-1 bg-ground'>
      {photo}
      {photo && <Scrim from={isStory ? 0.5 : 0.36} />}
      <View className={`flex-1 px-9 ${isStory ? 'pt-24' : 'pt-8'}`}>
        {!photo && <DrawnSky event={card.event} />}
        <CardMark />
      </View>
      <View className={`gap-4 px-9 ${isStory ? 'pb-28 pt-6' : 'pb-8'}`}>
        <CardHeading card={card} ink={INKS.sky} />
        <CardTimes card={card} ink={INKS.sky} />
      </View>
    </View>
  )
}
