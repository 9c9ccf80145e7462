import { View } from 'react-native'

import StarButton from './StarButton'
import useFormat from '../../hooks/useFormat'
import { placeName } from '../../utils/places/place'
import { whereText } from '../../utils/places/placeText'
import Icon from '../Icon'
import Text from '../Text'
import { colors } from '../theme'
import Touchable from '../Touchable'

const KIND_ICONS = {
  town: 'business',
  peak: 'triangle',
  lake: 'water',
  island: 'boat',
  beach: 'umbrella',
  park: 'leaf',
  landmark: 'flag',
}

export default function PlaceRow({ place, onChoose }) {
  const where = whereText(place, useFormat())

  return (
    <View className='flex-row items-center pr-1.5'>
      <Touchable
        className='min-h-[60px] flex-1 flex-row items-center gap-3 py-2.5 pl-3.5'
        onPress={() => onChoose(place)}
      >
        <View className='h-9 w-9 items-center justify-center rounded-full bg-raised'>
          <Icon name={KIND_ICONS[place.kind] ?? 'location'} size={17} color={colors.muted} />
        </View>
        <View className='flex-1'>
          <Text variant='strong' numberOfLines={2}>
            {placeName(place)}
          </Text>
          <Text variant='caption' color={colors.muted} numberOfLines={2}>
            {where}
          </Text>
        </View>
      </Touchable>
      <StarButton place={place} />
    </View>
  )
}
