import { drawSunset } from './sunsets.mjs'
import { entryKey, entryRecord } from '../../../utils/journal/createJournal.js'
import { photoPath } from '../../../utils/journal/photoFile.js'
import { clamp } from '../../../utils/numbers.js'
import { solarDay } from '../../../utils/sun/solarDay.js'
import { addDays } from '../../../utils/time/dates.js'
import { MINUTE_MS } from '../../../utils/time/units.js'
import { anEntry, placeCopy } from '../../fixtures/entries.js'
import { INNSBRUCK, LISBON } from '../../fixtures/places.js'

// The entries take turns with these, since a browser's storage is small.
const PICTURES = 10
const THUMBNAIL_PX = 400

const SEEGRUBE = { ...placeCopy(INNSBRUCK), name: 'Seegrube', lat: 47.3064, lon: 11.3797 }
const EIBSEE = { name: 'Eibsee', lat: 47.4566, lon: 10.9732, timezone: 'Europe/Berlin' }
const PLACES = [EIBSEE, SEEGRUBE, INNSBRUCK, SEEGRUBE, LISBON, SEEGRUBE, EIBSEE].map(placeCopy)

/** A believable run of evenings, going back from September 2027 in busy spells and quiet ones. */
export function eveningEntries(count) {
  return Array.from({ length: count }, (_, number) => {
    const place = PLACES[number % PLACES.length]
    const daysBack = Math.floor(
      number * 1.6 + 22 * (1 - Math.cos(number / 18)) + Math.sin(number * 2)
    )
    const { sunset } = solarDay(place, addDays('2027-09-22', -daysBack))
    const score = Math.round(60 + 26 * Math.cos(number * 2.4) + 14 * Math.sin(number * 0.77))
    const isOvercast = number % 60 === 59
    const changes = {
      place,
      takenAt: sunset - (8 + (number % 9)) * MINUTE_MS,
      localPhotoUri: photoPath(number % PICTURES),
      sky: { score, hidden: isOvercast ? 'lowCloud' : null },
      rating: isOvercast ? 1 : clamp(Math.round(score / 18 + Math.sin(number * 5.3)), 1, 5),
      note: 'The high cloud caught fire just before the sun went. 24 mm from the north shore.',
    }
    return anEntry(changes, number)
  })
}

async function drawPhoto(number) {
  const jpeg = await drawSunset(number, number === 0 ? undefined : THUMBNAIL_PX)
  const file = { uri: `data:image/jpeg;base64,${jpeg.toString('base64')}`, writtenAt: 0 }
  return [`dev.photo.${photoPath(number)}`, file]
}

const photos = await Promise.all(Array.from({ length: PICTURES }, (_, number) => drawPhoto(number)))

/** The storage of a preview that has these entries, for a scene's `saved`. */
export function savedJournal(entries) {
  const records = entries.map((entry) => [entryKey(entry.id), entryRecord(entry)])
  return Object.fromEntries([...photos, ...records])
}
