import { useDevice } from '../../stores/device'
import { zoneTag } from '../../utils/time/zones'
import Tag from '../Tag'

/** "UTC+9", shown only where the place's clock differs from the phone's at that instant. */
export default function ZoneTag({ place, at }) {
  const deviceZone = useDevice((device) => device.timezone)
  const label = zoneTag(at, place.timezone, deviceZone)
  return label && <Tag label={label} />
}
