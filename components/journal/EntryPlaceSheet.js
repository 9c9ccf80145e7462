import { useTranslation } from 'react-i18next'

import { selectAllPlaces, usePlaces } from '../../stores/places'
import PlaceChoices from '../places/PlaceChoices'
import Sheet from '../Sheet'

export default function EntryPlaceSheet({ chosen, onPick, onClose }) {
  const { t } = useTranslation()
  const places = selectAllPlaces(usePlaces())

  function pick(place) {
    onClose()
    onPick(place)
  }

  return (
    <Sheet title={t('common.choosePlace')} onClose={onClose}>
      <PlaceChoices places={places} chosenId={chosen?.id} onChoose={pick} />
    </Sheet>
  )
}
