import { useTranslation } from 'react-i18next'

import useGate from './useGate'
import { usePlaces } from '../stores/places'
import { showToast } from '../stores/toast'
import { MOST_SPOTS } from '../utils/places/spot'

/** Gives a function that runs `add` if one more Spot is allowed, or once a purchase allows it. */
export default function useRoomForSpot() {
  const { t } = useTranslation()
  const count = usePlaces(({ spots }) => spots.length)
  const gate = useGate('spots', count)

  return function withRoomForSpot(add) {
    if (count < MOST_SPOTS) gate.run(add)
    else showToast({ message: t('spots.full', { most: MOST_SPOTS }) })
  }
}
