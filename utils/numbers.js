export const RADIANS_PER_DEGREE = Math.PI / 180

export function clamp(value, lowest, highest) {
  return Math.min(highest, Math.max(lowest, value))
}

/** The value that lies `share` (0 to 1) of the way from `from` to `to`. */
export function mix(from, to, share) {
  return from + (to - from) * share
}

/** The reverse of `mix`: how far along the way from `from` to `to` a value lies. */
export function shareOf(value, from, to) {
  return (value - from) / (to - from)
}

export function roundTo(value, decimals) {
  const scale = 10 ** decimals
  return Math.round(value * scale) / scale
}
