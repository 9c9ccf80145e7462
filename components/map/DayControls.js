import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useGate from '../../hooks/useGate'
import DateStepper from '../DateStepper'
import Glass from '../Glass'
import LineReadings from './LineReadings'
import ToolButton from './ToolButton'
import YearSlider from './YearSlider'
import ZoneTag from '../places/ZoneTag'

/** Under the Map: the ways on to the Shadow Map and AR, the lines' readings and the date. */
export default function DayControls({ site, date, today, at, onPickDate }) {
  const { t } = useTranslation()
  const shadowMap = useGate('shadowMap')
  const sunPath = useGate('sunPath')

  return (
    <>
      <View className='flex-row items-center justify-between gap-2' pointerEvents='box-none'>
        <ToolButton
          icon='business'
          label={t('map.shadowMap')}
          isLocked={shadowMap.isLocked}
          onPress={() => shadowMap.open('ShadowMap', { date })}
        />
        <ZoneTag place={site.place} at={at} />
        <ToolButton
          icon='camera'
          label={t('map.sunPathShort')}
          aria-label={t('map.sunPath')}
          isLocked={sunPath.isLocked}
          onPress={() => sunPath.open('SunPath', { date })}
        />
      </View>
      <Glass>
        <LineReadings site={site} date={date} at={at} isToday={date === today} />
        <View className='border-t border-line px-1.5 pb-2'>
          <DateStepper date={date} today={today} onChange={onPickDate} />
          <View className='-mt-2'>
            <YearSlider date={date} today={today} onChange={onPickDate} />
          </View>
        </View>
      </Glass>
    </>
  )
}
