import PlaceRow from './PlaceRow'
import { placeName } from '../../utils/places/place'
import RowGroup from '../RowGroup'

export default function PlaceGroup({ title, places, onChoose }) {
  if (places.length === 0) return null

  return (
    <RowGroup title={title}>
      {places.map((place) => (
        // A town and its island may share a position, and so an id.
        <PlaceRow
          key={`${place.id} ${place.kind} ${placeName(place)}`}
          place={place}
          onChoose={onChoose}
        />
      ))}
    </RowGroup>
  )
}
