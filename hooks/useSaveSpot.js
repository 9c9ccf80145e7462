import { useTranslation } from 'react-i18next'

import useRoomForSpot from './useRoomForSpot'
import { usePlaces } from '../stores/places'
import { addSpot } from '../stores/spots'
import { showToast } from '../stores/toast'
import { placeName } from '../utils/places/place'
import { spotAt } from '../utils/places/spot'

/** `save()` keeps a place as a Spot, by way of the Paywall if the free ones are used up. */
export default function useSaveSpot(place) {
  const { t } = useTranslation()
  const withRoomForSpot = useRoomForSpot()
  const spot = usePlaces(({ spots }) => spotAt(spots, place))

  function add() {
    addSpot(place)
    showToast({ message: t('spots.saved', { name: placeName(place) }) })
  }

  function save() {
    if (!spot) withRoomForSpot(add)
  }

  return { isSaved: spot !== null, spot, save }
}
