import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import RoundButton from '../components/RoundButton'
import Screen from '../components/Screen'
import NoSpots from '../components/spots/NoSpots'
import SpotList from '../components/spots/SpotList'
import SpotSheet from '../components/spots/SpotSheet'
import { colors } from '../components/theme'
import useRoomForSpot from '../hooks/useRoomForSpot'
import { usePlaces } from '../stores/places'

export default function SpotsScreen({ navigation }) {
  const { t } = useTranslation()
  const withRoomForSpot = useRoomForSpot()
  const hasSpots = usePlaces(({ spots }) => spots.length > 0)
  const [isEditing, setIsEditing] = useState(false)
  const [sheet, setSheet] = useState(null)
  const search = () => navigation.navigate('Search', { opensToday: true })

  if (isEditing && !hasSpots) setIsEditing(false)

  const editButton = isEditing
    ? { icon: 'checkmark', label: t('spots.done'), surface: colors.action, color: colors.ground }
    : { icon: 'create-outline', label: t('spots.editList') }

  const actions = (
    <>
      {hasSpots && <RoundButton {...editButton} onPress={() => setIsEditing(!isEditing)} />}
      <RoundButton
        icon='add'
        label={t('spots.add')}
        onPress={() => withRoomForSpot(() => setSheet({ spot: null }))}
      />
    </>
  )

  return (
    <Screen title={t('tabs.spots')} actions={actions}>
      {hasSpots ? (
        <SpotList isEditing={isEditing} onEdit={(spot) => setSheet({ spot })} onSearch={search} />
      ) : (
        <NoSpots onSearch={search} />
      )}
      {sheet && <SpotSheet spot={sheet.spot} onClose={() => setSheet(null)} />}
    </Screen>
  )
}
