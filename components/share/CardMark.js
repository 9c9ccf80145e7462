import { View } from 'react-native'

import CardText from './CardText'
import RidgeDrawing from '../svg/RidgeDrawing'

export default function CardMark() {
  return (
    <View className='flex-row items-center gap-2 self-start rounded-control bg-smoke py-1.5 pl-1.5 pr-3'>
      <RidgeDrawing size={28} />
      <CardText variant='label'>Rimlight</CardText>
    </View>
  )
}
