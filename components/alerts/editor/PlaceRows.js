import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import useFormat from '../../../hooks/useFormat'
import { usePlaces } from '../../../stores/places'
import { placeIdOf, withPlace } from '../../../utils/alerts/rule'
import { placeText } from '../../../utils/alerts/ruleText'
import ListRow from '../../ListRow'
import PlaceChoices from '../../places/PlaceChoices'
import RowGroup from '../../RowGroup'
import Sheet from '../../Sheet'

export default function PlaceRows({ rule, sites, onChange }) {
  const { t } = useTranslation()
  const format = useFormat()
  const [isChoosing, setIsChoosing] = useState(false)
  const hasLocation = usePlaces((places) => places.isHereFromFix)
  const places = Object.values(sites).map(({ place }) => place)
  const site = sites[placeIdOf(rule)]
  const followsHere = rule.placeId === null
  const unknownName = t(followsHere ? 'common.here' : 'common.choosePlace')

  function choose(place) {
    setIsChoosing(false)
    onChange(withPlace(rule, place.id))
  }

  return (
    <>
      <RowGroup
        title={t('alerts.editor.place')}
        note={followsHere && hasLocation && t('alerts.editor.followsHere')}
      >
        <ListRow
          icon={followsHere ? 'navigate' : 'star'}
          label={site ? placeText(site.place, format) : unknownName}
          onPress={places.length > 0 ? () => setIsChoosing(true) : undefined}
        />
      </RowGroup>
      {isChoosing && (
        <Sheet title={t('common.choosePlace')} onClose={() => setIsChoosing(false)}>
          <PlaceChoices places={places} chosenId={placeIdOf(rule)} onChoose={choose} />
        </Sheet>
      )}
    </>
  )
}
