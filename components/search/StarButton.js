import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import useDeleteSpot from '../../hooks/useDeleteSpot'
import useSaveSpot from '../../hooks/useSaveSpot'
import { placeName } from '../../utils/places/place'
import RoundButton from '../RoundButton'
import { colors } from '../theme'

/** Saves a place as a Spot, or deletes the Spot that stands there. */
export default function StarButton({ place }) {
  const { t } = useTranslation()
  const { spot, save } = useSaveSpot(place)
  const deleteSpot = useDeleteSpot()

  function toggle() {
    // The keyboard would cover the toast and its Undo.
    Keyboard.dismiss()
    if (spot) deleteSpot(spot)
    else save()
  }

  return (
    <RoundButton
      icon={spot ? 'star' : 'star-outline'}
      label={t(spot ? 'search.unsave' : 'search.save', { name: placeName(spot ?? place) })}
      surface='transparent'
      color={spot ? colors.action : colors.muted}
      onPress={toggle}
    />
  )
}
