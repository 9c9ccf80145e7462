import { useTranslation } from 'react-i18next'

import useServices from './useServices'
import { moveHereTo, showPlace, usePlaces } from '../stores/places'
import { rememberPlace } from '../stores/recents'
import { useRules } from '../stores/rules'
import { positionKey } from '../utils/places/geometry'
import { placeName } from '../utils/places/place'
import { placeOfSpot, spotAt } from '../utils/places/spot'

const followsHere = (rule) => rule.enabled && rule.placeId === null

/** Gives a function that shows a searched place. On a phone without location, it also becomes Here. */
export default function useChoosePlace() {
  const { t } = useTranslation()
  const { dialogs, location } = useServices()

  async function shouldBecomeHere(place) {
    const { here, isHereFromFix } = usePlaces.getState()
    if (isHereFromFix && (await location.isAllowed())) return false

    const count = useRules.getState().rules.filter(followsHere).length
    if (count === 0 || !here || positionKey(here) === positionKey(place)) return true

    const slots = { count, from: placeName(here), to: placeName(place) }
    return dialogs.confirm({
      title: t('search.moveAlerts.title', slots),
      message: t('search.moveAlerts.message', slots),
      confirmLabel: t('search.moveAlerts.confirm'),
      cancelLabel: t('search.moveAlerts.cancel'),
    })
  }

  return async function choosePlace(place) {
    const spot = spotAt(usePlaces.getState().spots, place)
    const becomesHere = await shouldBecomeHere(spot ?? place)

    if (becomesHere) moveHereTo(spot ? placeOfSpot(spot) : place)
    else showPlace(spot ?? place)
    if (!spot) rememberPlace(place)
  }
}
