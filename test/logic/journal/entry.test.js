import * as fc from 'fast-check'

import { editedEntry, lookedUpEntry } from '../../../utils/journal/entry'
import { nearestEvent } from '../../../utils/journal/entrySky'
import { timingText } from '../../../utils/journal/entryText'
import { anyInstant } from '../../fixtures/arbitraries'
import { anEntry } from '../../fixtures/entries'
import { ENGLISH, plain } from '../../fixtures/formats'
import { LONDON, LONGYEARBYEN, REYKJAVIK } from '../../fixtures/places'

const SYNCED = anEntry({ syncState: 'synced', remotePath: '/journal/1/photo' })
const shotAt = (place, time) => anEntry({ place, takenAt: Date.parse(time) })

test('an edit is stamped later than the version it changed, whatever the clock says', () => {
  fc.assert(
    fc.property(anyInstant, (now) => editedEntry(SYNCED, {}, now).updatedAt > SYNCED.updatedAt)
  )
})

test('a look-up never outranks an edit of the same version on another phone', () => {
  const lookedUp = lookedUpEntry(SYNCED, { sky: null, place: SYNCED.place })

  fc.assert(
    fc.property(anyInstant, (now) => editedEntry(SYNCED, {}, now).updatedAt > lookedUp.updatedAt)
  )
})

test('an edited note syncs again without its photo', () => {
  expect(editedEntry(SYNCED, { note: 'Mist' }, 0)).toMatchObject({
    syncState: 'local',
    remotePath: SYNCED.remotePath,
  })
})

test('a replaced photo has to be uploaded again', () => {
  expect(editedEntry(SYNCED, { photoId: 'another' }, 0).remotePath).toBeNull()
})

test('a photo of a sunset after midnight belongs to the evening before', () => {
  expect(nearestEvent(shotAt(REYKJAVIK, '2027-06-22T00:10Z'))).toMatchObject({
    kind: 'sunset',
    date: '2027-06-21',
  })
})

test.each([
  ['14 min before sunrise', LONDON, '2027-03-20T05:50Z'],
  ['1 h 6 min after sunrise', LONDON, '2027-03-20T07:10Z'],
  ['8 min before sunset', LONDON, '2027-03-20T18:05:50Z'],
  ['At sunset', LONDON, '2027-03-20T18:13:40Z'],
  ['Sun does not rise', LONGYEARBYEN, '2027-12-21T11:00Z'],
])('a photo is placed as "%s"', (text, place, time) => {
  expect(plain(timingText(shotAt(place, time), ENGLISH))).toBe(text)
})
