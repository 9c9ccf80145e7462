import { useTranslation } from 'react-i18next'

import { HERE_ID, placeName } from '../../utils/places/place'
import ChoiceRow from '../ChoiceRow'
import RowGroup from '../RowGroup'

function iconOf(place) {
  if (place.id === HERE_ID) return 'navigate'
  return place.isSpot ? 'star' : 'location'
}

/** Here and other places, as rows to choose one from. */
export default function PlaceChoices({ places, chosenId, onChoose }) {
  const { t } = useTranslation()

  return (
    <RowGroup>
      {places.map((place) => (
        <ChoiceRow
          key={place.id}
          icon={iconOf(place)}
          label={placeName(place)}
          detail={place.id === HERE_ID ? t('common.here') : null}
          isChosen={place.id === chosenId}
          onPress={() => onChoose(place)}
        />
      ))}
    </RowGroup>
  )
}
