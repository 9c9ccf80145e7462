import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { photoCountText } from '../../utils/journal/entryText'
import { placeName } from '../../utils/places/place'
import StarCount from '../journal/StarCount'
import Thumbnail from '../journal/Thumbnail'
import Panel from '../Panel'
import Text from '../Text'
import { colors } from '../theme'

const PLACES_SHOWN = 5

function PlaceRow({ place: { newest, count, averageRating }, mostCount }) {
  const format = useFormat()

  return (
    <View accessible role='listitem' className='flex-row items-center gap-3'>
      <View className='h-11 w-11 overflow-hidden rounded-xl'>
        <Thumbnail entry={newest} />
      </View>
      <View className='flex-1 gap-1.5'>
        <View className='flex-row items-center gap-3'>
          <Text variant='strong' numberOfLines={1} className='flex-1'>
            {placeName(newest.place)}
          </Text>
          <StarCount rating={averageRating} />
        </View>
        <View className='flex-row items-center gap-2'>
          <View className='h-1.5 flex-1 rounded-full bg-raised'>
            <View
              className='h-full min-w-1.5 rounded-full bg-action'
              style={{ width: `${(100 * count) / mostCount}%` }}
            />
          </View>
          <Text variant='caption' color={colors.muted} className='min-w-[72px] text-right'>
            {photoCountText(count, format)}
          </Text>
        </View>
      </View>
    </View>
  )
}

/** The most used of the `places`, which come in that order. */
export default function PlacesPanel({ places }) {
  const { t } = useTranslation()

  return (
    <Panel className='gap-3 p-4'>
      <Text variant='label' color={colors.muted} role='heading'>
        {t('insights.places')}
      </Text>
      {places.slice(0, PLACES_SHOWN).map((place) => (
        <PlaceRow key={place.key} place={place} mostCount={places[0].count} />
      ))}
    </Panel>
  )
}
