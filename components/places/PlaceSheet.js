import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import useLocate from '../../hooks/useLocate'
import { selectAllPlaces, showPlace, usePlaces } from '../../stores/places'
import Button from '../Button'
import Sheet from '../Sheet'
import PlaceChoices from './PlaceChoices'

export default function PlaceSheet({ active, onClose }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { locate, isLocating } = useLocate()
  const state = usePlaces()

  function choose(place) {
    onClose()
    showPlace(place)
  }

  function search() {
    onClose()
    navigation.navigate('Search')
  }

  return (
    <Sheet title={t('common.choosePlace')} onClose={onClose}>
      <Button kind='second' icon='search' label={t('common.searchPlace')} onPress={search} />
      <PlaceChoices places={selectAllPlaces(state)} chosenId={active.id} onChoose={choose} />
      {!state.isHereFromFix && (
        <Button
          kind='quiet'
          icon='navigate'
          label={t('common.useLocation')}
          isBusy={isLocating}
          onPress={() => locate().then(onClose)}
        />
      )}
    </Sheet>
  )
}
