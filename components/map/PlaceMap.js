import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import DayControls from './DayControls'
import FinderPanel from './FinderPanel'
import MapNote from './MapNote'
import MapStage from './MapStage'
import SaveSpotButton from './SaveSpotButton'
import useFinder from '../../hooks/useFinder'
import useFormat from '../../hooks/useFormat'
import usePlannedDate from '../../hooks/usePlannedDate'
import useSite from '../../hooks/useSite'
import { useClock } from '../../stores/clock'
import { usePlaces } from '../../stores/places'
import { pickDate } from '../../stores/plan'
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

/** The Map tab for one place. It shares its date with Today. */
export default function PlaceMap({ place }) {
  const { t } = useTranslation()
  const format = useFormat()
  const site = useSite(place)
  const { date: plannedDate, today } = usePlannedDate(place)
  const thisMinute = useClock(({ now }) => now - (now % MINUTE_MS))
  const savedSpots = usePlaces((places) => places.spots)
  const { found, hasBeenUsed, aimAt, close } = useFinder(site, today)

  // While the finder has an answer, the lines show its first date.
  const alignment = found?.alignments[0]
  const date = alignment?.date ?? plannedDate
  const at = alignment?.at ?? sameClockOn(date, thisMinute, place.timezone)
  const lines = useMemo(() => sunLines(site, { date, at }, format), [site, date, at, format])
  const spots = useMemo(() => savedSpots.map(asLandmark), [savedSpots])

  return (
    <MapStage
      place={place}
      scene={{ kind: 'sun', sunLines: lines, spots, landmark: found?.landmark ?? null }}
      handlers={{ tap: aimAt }}
      actions={<SaveSpotButton place={place} />}
      notes={!hasBeenUsed && date === today && <MapNote icon='hand-left' message={t('map.hint')} />}
    >
      {found ? (
        <FinderPanel site={site} found={found} today={today} onClose={close} />
      ) : (
        <DayControls site={site} date={date} today={today} at={at} onPickDate={pickDate} />
      )}
    </MapStage>
  )
}
