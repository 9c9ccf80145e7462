import ZoneTag from '../places/ZoneTag'

/** An alarm for a place that the phone has left rings on the phone's own clock, and needs no tag. */
export default function AlertZoneTag({ site, at }) {
  return site.awayZone ? null : <ZoneTag place={site.place} at={at} />
}
