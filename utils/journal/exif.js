// Reads EXIF tags as the image picker hands them over, which differs between iOS and Android.

import { isDate } from '../time/dates.js'

// "2023:12:30 23:04:21". Some editors write it with dashes and a T.
const DATE_TIME = /^(\d{4})[:-](\d{2})[:-](\d{2})[ T]([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?/
const OFFSET = /^[+-](0\d|1[0-4]):[0-5]\d$/

/** What the camera's clock showed, as "2023-12-30T23:04:21", or null. */
export function cameraClock(exif) {
  const match = DATE_TIME.exec(exif.DateTimeOriginal ?? exif.DateTimeDigitized ?? '')
  if (!match) return null

  const [, year, month, day, hour, minute, second = '00'] = match
  const date = `${year}-${month}-${day}`
  // A camera whose clock was never set writes zeros.
  return isDate(date) ? `${date}T${hour}:${minute}:${second}` : null
}

/** `{ at }` if the photo names its offset from UTC, `{ date, hour, minute }` if not, or null. */
export function exifMoment(exif) {
  const clock = cameraClock(exif)
  if (!clock) return null

  const offset = exif.OffsetTimeOriginal ?? ''
  if (OFFSET.test(offset)) return { at: Date.parse(clock + offset) }

  const [date, time] = clock.split('T')
  const [hour, minute] = time.split(':').map(Number)
  return { date, hour, minute }
}

/** Null for 0°, 0°, which is what Android leaves when it hides a position. */
export function photoPosition(lat, lon) {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180
  return isOnEarth && (lat !== 0 || lon !== 0) ? { lat, lon } : null
}

// iOS gives the degrees with no sign, and Android with one. Both name the hemisphere.
function signed(degrees, isNegative) {
  if (!Number.isFinite(degrees)) return NaN
  return isNegative ? -Math.abs(degrees) : degrees
}

export function exifPosition(exif) {
  return photoPosition(
    signed(exif.GPSLatitude, exif.GPSLatitudeRef === 'S'),
    signed(exif.GPSLongitude, exif.GPSLongitudeRef === 'W')
  )
}
