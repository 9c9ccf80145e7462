import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { selectAllPlaces, usePlaces } from '../../stores/places'
import Button from '../Button'
import PlaceChoices from '../places/PlaceChoices'
import Sheet from '../Sheet'

/** Picks an entry's place, and leaves the active place alone. */
export default function EntryPlaceSheet({ chosen, onPick, onClose }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const places = selectAllPlaces(usePlaces())

  function pick(place) {
    onClose()
    onPick(place)
  }

  function search() {
    onClose()
    // Otherwise finding the same Spot a second time would change nothing.
    navigation.setParams({ place: undefined })
    navigation.navigate('Search', { returnsTo: 'EntryEditor' })
  }

  return (
    <Sheet title={t('common.choosePlace')} onClose={onClose}>
      <Button kind='second' icon='search' label={t('common.searchPlace')} onPress={search} />
      {places.length > 0 && <PlaceChoices places={places} chosenId={chosen?.id} onChoose={pick} />}
    </Sheet>
  )
}
