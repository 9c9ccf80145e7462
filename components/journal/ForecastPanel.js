import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { labelledSky, nearestEvent } from '../../utils/journal/entrySky'
import { timeline } from '../../utils/sun/timeline'
import Panel from '../Panel'
import Reading from '../Reading'
import ScoreRing from '../sky/ScoreRing'
import HourMarks from '../sun/HourMarks'
import Timeline from '../sun/Timeline'

/** What was forecast for an entry's sky, and where the photo falls in the day's light. */
export default function ForecastPanel({ entry }) {
  const { t } = useTranslation()
  const sky = labelledSky(entry)
  const day = timeline(entry.place, entry.date)

  function verdict() {
    if (!sky) return t(entry.needsLookup ? 'journal.entry.skyWaiting' : 'journal.entry.noSky')
    const label = t(`sky.label.${sky.label}`)
    return sky.hidden ? t('sky.hiddenVerdict', { label }) : label
  }

  return (
    <Panel className='gap-3 p-4'>
      <View className='flex-row items-center gap-3'>
        {sky && <ScoreRing sky={sky} />}
        <Reading
          label={t(`journal.entry.forecast.${nearestEvent(entry).kind}`)}
          value={verdict()}
          variant={sky ? 'heading' : 'body'}
          className='flex-1'
        />
      </View>
      <View aria-hidden>
        <Timeline day={day} at={entry.takenAt} height={10} />
        <HourMarks day={day} timezone={entry.place.timezone} />
      </View>
    </Panel>
  )
}
