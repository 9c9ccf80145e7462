import { useTranslation } from 'react-i18next'

import PlaceMap from '../components/map/PlaceMap'
import NoPlace from '../components/places/NoPlace'
import Screen from '../components/Screen'
import useActivePlace from '../hooks/useActivePlace'

export default function MapScreen() {
  const { t } = useTranslation()
  const place = useActivePlace()

  if (place) return <PlaceMap place={place} />

  return (
    <Screen title={t('tabs.map')}>
      <NoPlace />
    </Screen>
  )
}
