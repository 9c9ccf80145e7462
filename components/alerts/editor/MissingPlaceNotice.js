import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import useSaveSpot from '../../../hooks/useSaveSpot'
import { placeName } from '../../../utils/places/place'
import Notice from '../../Notice'

function UnsavedPlaceNotice({ place }) {
  const { t } = useTranslation()
  const { save } = useSaveSpot(place)

  return (
    <Notice
      icon='star'
      message={t('alerts.editor.unsavedPlace', { place: placeName(place) })}
      action={{ label: t('alerts.editor.saveSpot'), onPress: save }}
    />
  )
}

/** Why a draft has no times: its place is `unsaved` or deleted, or Here is not known yet. */
export default function MissingPlaceNotice({ rule, unsaved }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (unsaved) return <UnsavedPlaceNotice place={unsaved} />
  if (rule.placeId !== null) return <Notice message={t('alerts.state.spotGone')} />

  const search = { label: t('common.searchPlace'), onPress: () => navigation.navigate('Search') }
  return <Notice message={t('alerts.banner.noPlace')} action={search} />
}
