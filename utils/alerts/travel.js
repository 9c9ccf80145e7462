import { offsetMinutes } from '../time/zones.js'

/**
 * Whether the phone's clock has changed zone since Here was set, to one that is not Here's either.
 * Clocks are compared, not names: near a border a phone changes zone name without going anywhere.
 */
export function hasLeftHere({ here, hereZone }, deviceZone, now) {
  if (!here || !hereZone) return false

  const differs = (zone) => offsetMinutes(now, zone) !== offsetMinutes(now, deviceZone)
  return differs(hereZone) && differs(here.timezone)
}
