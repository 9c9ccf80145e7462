export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** Every time that the user sees or hears goes through this, so that they all agree. */
export function roundToMinute(instant) {
  return Math.round(instant / MINUTE_MS) * MINUTE_MS
}
