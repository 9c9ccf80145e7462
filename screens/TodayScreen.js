import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import NoPlace from '../components/places/NoPlace'
import Screen from '../components/Screen'
import PlaceDay from '../components/today/PlaceDay'
import SettingsButton from '../components/today/SettingsButton'
import useActivePlace from '../hooks/useActivePlace'
import { findPlace, showPlace, usePlaces } from '../stores/places'
import { showToast } from '../stores/toast'
import { isDate } from '../utils/time/dates'

/** Takes a `date`, and the id of a `place` to switch to. Either may come from a link. */
export default function TodayScreen({ navigation, route }) {
  const { t } = useTranslation()
  const place = useActivePlace()
  const { date, place: linkedId } = route.params ?? {}

  useEffect(() => {
    if (!linkedId) return

    const linked = findPlace(usePlaces.getState(), linkedId)
    if (linked) showPlace(linked)
    else showToast({ message: t('today.placeGone') })
    navigation.setParams({ place: undefined })
  }, [linkedId, navigation, t])

  if (!place) {
    return (
      <Screen title={t('tabs.today')} actions={<SettingsButton />}>
        <NoPlace />
      </Screen>
    )
  }

  return (
    <PlaceDay
      place={place}
      pickedDate={isDate(date) ? date : null}
      onPickDate={(picked) => navigation.setParams({ date: picked })}
    />
  )
}
