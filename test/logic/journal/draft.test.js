import * as fc from 'fast-check'

import {
  draftOf,
  emptyDraft,
  faultyFields,
  fieldsOf,
  withPhoto,
} from '../../../utils/journal/draft'
import { anyInstant, anyPlace } from '../../fixtures/arbitraries'
import { anEntry, placeCopy } from '../../fixtures/entries'
import { asSpot, LONDON, LONGYEARBYEN, PARIS, TOKYO } from '../../fixtures/places'
import { FAIR_40, HIDDEN_68, steadyForecast } from '../../fixtures/skies'

const NOW = Date.parse('2027-03-20T16:47Z')
const ENTRY = anEntry()

const aDraft = (changes) => ({ ...draftOf(ENTRY), ...changes })
const added = (changes, forecast = null) => fieldsOf(aDraft(changes), { entry: null, forecast })
const edited = (changes, forecast = null) => fieldsOf(aDraft(changes), { entry: ENTRY, forecast })

test('an entry falls on its place’s calendar day', () => {
  const moment = { at: Date.parse('2027-03-18T20:45Z') }

  expect(added({ moment, place: TOKYO }).date).toBe('2027-03-19')
})

test('saving an untouched entry changes none of its fields', () => {
  fc.assert(
    fc.property(anyPlace, anyInstant, (place, takenAt) => {
      const entry = anEntry({ place: placeCopy({ ...place, name: 'Somewhere' }), takenAt })

      expect(entry).toMatchObject(fieldsOf(draftOf(entry), { entry, forecast: null }))
    })
  )
})

test('an edit keeps a photo in the second of autumn’s two 01:30s', () => {
  const entry = anEntry({ takenAt: Date.parse('2026-10-25T01:30Z') })

  expect(fieldsOf(draftOf(entry), { entry, forecast: null }).takenAt).toBe(entry.takenAt)
})

describe('a photo’s place', () => {
  const spots = [asSpot(LONDON, { name: 'The bridge' })]
  const placeFor = (lat) =>
    withPhoto(emptyDraft(NOW), { position: { lat, lon: LONDON.lon } }, spots).place

  test('is the Spot that it was taken beside', () => {
    expect(placeFor(LONDON.lat + 0.002).name).toBe('The bridge')
  })

  test('is not a Spot a kilometre off', () => {
    expect(placeFor(LONDON.lat + 0.009).name).toBeNull()
  })
})

describe('the score', () => {
  test('comes from the phone’s own forecast, with what hid the sky', () => {
    expect(added({}, steadyForecast(LONDON, HIDDEN_68, NOW))).toMatchObject({
      sky: { score: 68, hidden: 'lowCloud' },
      needsLookup: false,
    })
  })

  test('stands when the time moves within the same evening', () => {
    const moment = { date: '2027-03-19', hour: 18, minute: 30 }

    expect(edited({ moment }, steadyForecast(LONDON, FAIR_40, NOW)).sky).toEqual(ENTRY.sky)
  })

  test.each([
    ['date', { moment: { date: '2027-03-01', hour: 18, minute: 5 } }],
    ['half of the day', { moment: { date: '2027-03-19', hour: 6, minute: 5 } }],
    ['place', { place: PARIS }],
  ])('is looked up again for another %s', (_, changes) => {
    expect(edited(changes)).toMatchObject({ sky: null, needsLookup: true })
  })

  test('is not looked up in polar night', () => {
    const moment = { date: '2026-12-21', hour: 12, minute: 0 }

    expect(added({ moment, place: LONGYEARBYEN })).toMatchObject({ sky: null, needsLookup: false })
  })
})

test.each([
  ['no rating', { rating: null }, ['rating']],
  ['no place', { place: null }, ['place']],
  ['tomorrow’s date', { moment: { date: '2027-03-21', hour: 1, minute: 0 } }, ['date']],
  ['a date that has begun at its place', { place: TOKYO, moment: { at: NOW } }, []],
  ['a note of 501 letters', { note: 'a'.repeat(501) }, ['note']],
  ['a note of 500 emoji and a line break', { note: `${'🌅'.repeat(500)}\n` }, []],
])('a draft with %s has the faults it should', (_, changes, faults) => {
  expect(faultyFields(aDraft(changes), NOW)).toEqual(faults)
})
