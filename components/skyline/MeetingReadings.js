import { useTranslation } from 'react-i18next'

import useFormat from '../../hooks/useFormat'
import { sunPosition } from '../../utils/sun/position'
import { skylineAt } from '../../utils/sun/visibleTimes'
import Panel from '../Panel'
import Reading from '../Reading'

/** Where to look: the sun's bearing at the meeting, and how high the skyline stands there. */
export default function MeetingReadings({ site: { place, horizon }, meeting: { at, official } }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { azimuth } = sunPosition(place, at)
  const readings = {
    official: official.at && format.time(official.at, place.timezone, official.date),
    bearing: format.bearing(azimuth),
    height: horizon && `${format.number(skylineAt(horizon, azimuth), 1)}°`,
  }

  return (
    <Panel className='flex-row flex-wrap justify-around gap-3 p-3.5'>
      {Object.entries(readings).map(([name, value]) => (
        <Reading
          key={name}
          label={t(`skyline.reading.${name}`)}
          value={value ?? '–'}
          variant='time'
          className='items-center'
        />
      ))}
    </Panel>
  )
}
