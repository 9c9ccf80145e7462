import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import LineReading from './LineReading'
import { movedEvent } from '../../utils/map/sunLines'
import { sunPosition } from '../../utils/sun/position'
import { sunEvent } from '../../utils/sun/sunEvent'

/** The key to the lines on the map: sunrise, the sun at the moment `at`, and sunset. */
export default function LineReadings({ site, date, at, isToday }) {
  const { t } = useTranslation()

  function eventLine(side) {
    const event = sunEvent(site, date, side)
    return { ...event, label: t(`sun.short.${event.kind}`), visible: movedEvent(site, date, side) }
  }
  const label = t(isToday ? 'map.sunNow' : 'map.sun')
  const sunLine = { ...sunPosition(site.place, at), kind: 'sun', date, at, label }

  return (
    <View className='flex-row gap-1 px-2 py-2.5'>
      {[eventLine('am'), sunLine, eventLine('pm')].map((line) => (
        <LineReading key={line.kind} line={line} timezone={site.place.timezone} />
      ))}
    </View>
  )
}
