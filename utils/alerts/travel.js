import { offsetMinutes } from '../time/zones.js'

/**
 * Whether the phone's clock has changed zone since the last fix, to one that is not Here's either.
 * Clocks are compared, not names: near a border a phone changes zone name without going anywhere.
 */
export function hasLeftHere({ here, fixZone }, deviceZone, now) {
  if (!here || !fixZone) return false

  const differs = (zone) => offsetMinutes(now, zone) !== offsetMinutes(now, deviceZone)
  return differs(fixZone) && differs(here.timezone)
}
