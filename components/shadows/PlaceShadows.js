import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import BackButton from '../BackButton'
import DateStepper from '../DateStepper'
import Glass from '../Glass'
import BuildingsNote from './BuildingsNote'
import TimeControls from './TimeControls'
import useBuildings from '../../hooks/useBuildings'
import useShadowTime from '../../hooks/useShadowTime'
import useSite from '../../hooks/useSite'
import useToday from '../../hooks/useToday'
import { sunAt } from '../../utils/map/sunLines'
import { sunClearance } from '../../utils/sun/visibleTimes'
import MapNote from '../map/MapNote'
import MapStage from '../map/MapStage'
import { colors } from '../theme'

export default function PlaceShadows({ place, firstDate }) {
  const { t } = useTranslation()
  const { horizon } = useSite(place)
  const today = useToday(place)
  const [date, setDate] = useState(firstDate ?? today)
  const time = useShadowTime(place, date)
  const { buildings, status, showView, retry } = useBuildings()

  const sun = useMemo(() => sunAt(place, time.at), [place, time.at])
  const isBehindHills = sun.isUp && horizon && sunClearance(place, horizon, time.at) < 0

  return (
    <MapStage
      place={place}
      scene={{ kind: 'shadows', buildings, sun }}
      handlers={{ view: showView }}
      exit={<BackButton surface={colors.smoke} />}
      notes={
        <>
          <BuildingsNote status={status} buildings={buildings} onRetry={retry} />
          {isBehindHills && <MapNote icon='triangle' message={t('shadows.behindHills')} />}
        </>
      }
    >
      <Glass>
        <TimeControls place={place} time={time} sun={sun} />
        <View className='border-t border-line'>
          <DateStepper date={date} today={today} onChange={setDate} />
        </View>
      </Glass>
    </MapStage>
  )
}
