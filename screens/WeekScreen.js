import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import NoPlace from '../components/places/NoPlace'
import PlaceChip from '../components/places/PlaceChip'
import LockedFeature from '../components/premium/LockedFeature'
import Screen from '../components/Screen'
import Segments from '../components/Segments'
import PlaceWeek from '../components/week/PlaceWeek'
import SpotsWeek from '../components/week/SpotsWeek'
import useActivePlace from '../hooks/useActivePlace'
import useGate from '../hooks/useGate'
import useIsNarrow from '../hooks/useIsNarrow'

export default function WeekScreen() {
  const { t } = useTranslation()
  const place = useActivePlace()
  const { isLocked } = useGate('week')
  const isNarrow = useIsNarrow()
  const [view, setView] = useState('place')

  if (isLocked || !place) {
    return (
      <Screen title={t('week.title')} exit='back'>
        {isLocked ? <LockedFeature feature='week' /> : <NoPlace />}
      </Screen>
    )
  }

  const views = ['place', 'spots'].map((value) => ({ value, label: t(`week.views.${value}`) }))
  const chip = (
    <View className={`flex-row ${isNarrow ? '' : 'max-w-[45%]'}`}>
      <PlaceChip place={place} />
    </View>
  )

  return (
    <Screen title={t('week.title')} exit='back' actions={view === 'place' && !isNarrow && chip}>
      <View className='px-4 pb-2.5'>
        <Segments label={t('week.show')} options={views} value={view} onChange={setView} />
      </View>
      {view === 'place' && <PlaceWeek place={place} header={isNarrow && chip} />}
      {view === 'spots' && <SpotsWeek place={place} />}
    </Screen>
  )
}
