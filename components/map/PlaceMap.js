import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import DayControls from './DayControls'
import FinderPanel from './FinderPanel'
import MapNote from './MapNote'
import MapStage from './MapStage'
import SaveSpotButton from './SaveSpotButton'
import useFinder from '../../hooks/useFinder'
import useFormat from '../../hooks/useFormat'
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
  const { found, hasBeenUsed, aimAt, close } = useFinder(site, today)
  const [pickedDate, setPickedDate] = useState(null)

  // While the finder has an answer, the lines show its first date.
  const alignment = found?.alignments[0]
  const date = alignment?.date ?? pickedDate ?? today
  const at = alignment?.at ?? sameClockOn(date, thisMinute, place.timezone)
  const lines = useMemo(() => sunLines(site, { date, at }, format), [site, date, at, format])
  const spots = useMemo(() => savedSpots.map(asLandmark), [savedSpots])

  return (
    <MapStage
      place={place}
      scene={{ kind: 'sun', sunLines: lines, spots, landmark: found?.landmark ?? null }}
      handlers={{ tap: aimAt }}
      actions={<SaveSpotButton place={place} />}
      notes={!hasBeenUsed && !pickedDate && <MapNote icon='hand-left' message={t('map.hint')} />}
    >
      {found ? (
        <FinderPanel site={site} found={found} today={today} onClose={close} />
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
