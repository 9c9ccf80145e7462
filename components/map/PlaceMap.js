import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import DayControls from './DayControls'
import FinderPanel from './FinderPanel'
import MapNote from './MapNote'
import MapStage from './MapStage'
import useFormat from '../../hooks/useFormat'
import useLandmark from '../../hooks/useLandmark'
import useSite from '../../hooks/useSite'
import useToday from '../../hooks/useToday'
import { useClock } from '../../stores/clock'
import { usePlaces } from '../../stores/places'
import { sameClockOn } from '../../utils/map/sliders'
import { sunLines } from '../../utils/map/sunLines'
import { placeName } from '../../utils/places/place'
import { MINUTE_MS } from '../../utils/time/units'

const asLandmark = (spot) => ({
  spotId: spot.id,
  name: placeName(spot),
  lat: spot.lat,
  lon: spot.lon,
})

/** The Map tab for one place. With no date picked, it follows the place's own. */
export default function PlaceMap({ place }) {
  const { t } = useTranslation()
  const format = useFormat()
  const site = useSite(place)
  const today = useToday(place)
  const thisMinute = useClock(({ now }) => now - (now % MINUTE_MS))
  const savedSpots = usePlaces((places) => places.spots)
  const { landmark, isNewToLandmarks, pickLandmark, dropLandmark } = useLandmark(place)
  const [pickedDate, setPickedDate] = useState(null)

  const date = pickedDate ?? today
  const at = sameClockOn(date, thisMinute, place.timezone)
  const lines = useMemo(() => sunLines(site, { date, at }, format), [site, date, at, format])
  const spots = useMemo(() => savedSpots.map(asLandmark), [savedSpots])

  return (
    <MapStage
      place={place}
      scene={{ kind: 'sun', sunLines: lines, spots, landmark }}
      handlers={{ tap: pickLandmark }}
      notes={isNewToLandmarks && <MapNote icon='hand-left' message={t('map.hint')} />}
    >
      {landmark ? (
        <FinderPanel site={site} landmark={landmark} today={today} onClose={dropLandmark} />
      ) : (
        <DayControls
          site={site}
          date={date}
          today={today}
          at={at}
          onPickDate={(picked) => setPickedDate(picked === today ? null : picked)}
        />
      )}
    </MapStage>
  )
}
