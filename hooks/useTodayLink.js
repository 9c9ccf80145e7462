import { useNavigation, useRoute } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { findPlace, showPlace, usePlaces } from '../stores/places'
import { pickDate } from '../stores/plan'
import { showToast } from '../stores/toast'
import { isDate } from '../utils/time/dates'

/** Goes to the `place` and `date` that a link to Today names, once. */
export default function useTodayLink() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { date, place: placeId } = useRoute().params ?? {}

  useEffect(() => {
    if (!placeId && !date) return

    const place = findPlace(usePlaces.getState(), placeId)
    if (place) showPlace(place)
    else if (placeId) showToast({ message: t('today.placeGone') })
    pickDate(isDate(date) ? date : null)
    navigation.setParams({ place: undefined, date: undefined })
  }, [date, placeId, navigation, t])
}
