import { useTranslation } from 'react-i18next'

import NoPlace from '../components/places/NoPlace'
import LockedFeature from '../components/premium/LockedFeature'
import Screen from '../components/Screen'
import PlaceShadows from '../components/shadows/PlaceShadows'
import useActivePlace from '../hooks/useActivePlace'
import useGate from '../hooks/useGate'

/** Opens from the Map, on its place and its `date`. It locks again if Premium lapses meanwhile. */
export default function ShadowMapScreen({ route }) {
  const { t } = useTranslation()
  const place = useActivePlace()
  const { isLocked } = useGate('shadowMap')

  if (place && !isLocked) return <PlaceShadows place={place} firstDate={route.params?.date} />

  return (
    <Screen title={t('map.shadowMap')} exit='back'>
      {isLocked ? <LockedFeature feature='shadowMap' /> : <NoPlace />}
    </Screen>
  )
}
