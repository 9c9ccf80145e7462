import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { placeName } from '../../utils/places/place'
import Icon from '../Icon'
import Text from '../Text'
import { colors } from '../theme'
import Touchable from '../Touchable'
import PlaceSheet from './PlaceSheet'

/** Names the active place, and switches it. */
export default function PlaceChip({ place, surface = colors.raised }) {
  const { t } = useTranslation()
  const [isChoosing, setIsChoosing] = useState(false)

  return (
    <>
      <Touchable
        className='min-h-11 shrink flex-row items-center gap-1.5 rounded-full px-3.5'
        style={{ backgroundColor: surface }}
        aria-label={t('common.changePlace', { place: placeName(place) })}
        onPress={() => setIsChoosing(true)}
      >
        <Icon name='location' size={15} />
        <Text variant='strong' numberOfLines={1} className='shrink'>
          {placeName(place)}
        </Text>
        <Icon name='chevron-down' size={15} />
      </Touchable>
      {isChoosing && <PlaceSheet active={place} onClose={() => setIsChoosing(false)} />}
    </>
  )
}
