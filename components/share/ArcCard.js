import { View } from 'react-native'

import { skyGradient } from '../../utils/sky/gradient'
import { sunPosition } from '../../utils/sun/position'
import { timeline } from '../../utils/sun/timeline'
import GradientFill from '../GradientFill'
import SunArc from '../sun/SunArc'
import Timeline from '../sun/Timeline'
import { colors, faded } from '../theme'
import CardHeading from './CardHeading'
import CardMark from './CardMark'
import CardTimes from './CardTimes'
import { INKS } from './inks'

const VEIL = [faded(colors.ridge, 0.55), faded(colors.ridge, 0.8)]

/** The sun's path through the day. A story frames the photo, and a square lies over it. */
export default function ArcCard({ card, photo, isStory }) {
  const { site, event } = card
  const day = timeline(site.place, event.date)
  // A sunset after midnight lies past the end of the chart.
  const at = card.at >= day.from && card.at < day.until ? card.at : null
  const isFramed = isStory && Boolean(photo)

  return (
    <View className={`flex-1 justify-between px-9 ${isStory ? 'gap-6 pb-28 pt-24' : 'py-8'}`}>
      <GradientFill colors={skyGradient(sunPosition(site.place, card.at).elevation)} />
      {!isStory && photo}
      {!isStory && photo && <GradientFill colors={VEIL} />}
      <View className='gap-5'>
        <CardMark />
        <CardHeading card={card} ink={INKS.sky} />
      </View>
      {isFramed && <View className='flex-1 overflow-hidden rounded-panel'>{photo}</View>}
      <View>
        <SunArc site={site} day={day} at={at} height={isStory && !photo ? 340 : 140} />
        <Timeline day={day} at={at} />
      </View>
      <CardTimes card={card} ink={INKS.sky} />
    </View>
  )
}
