import * as fc from 'fast-check'

import { editedSpot, formOf, readSpotForm, spreadPosition } from '../../../utils/places/spotForm'
import { asSpot, LISBON } from '../../fixtures/places'

const BERLIN = { name: 'Berlin', note: '', lat: '52.52', lon: '13.405' }

const read = (changes, otherSpots = []) =>
  readSpotForm({ ...BERLIN, ...changes }, { otherSpots, language: 'en' })

test.each([
  ['52,52', '13,405'],
  [' 52.52, ', '13.405°'],
  [`52°31'12"N`, 'E 13 24.3'],
  ['52.52, 13.405', ''],
])('the fields %j and %j are Berlin', (lat, lon) => {
  expect(read({ lat, lon }).values.position).toEqual({
    lat: expect.closeTo(52.52, 5),
    lon: expect.closeTo(13.405, 5),
  })
})

test.each([
  ['name', 'noName', '   '],
  ['name', 'tooLong', 'x'.repeat(81)],
  ['note', 'tooLong', 'x'.repeat(501)],
  ['lat', 'latRange', '91'],
  ['lon', 'lonRange', '-180.1'],
  ['lat', 'latUnreadable', ''],
  ['lat', 'latUnreadable', '13.405 E'],
  ['lon', 'lonUnreadable', '1e2'],
])('the %s field can have the problem "%s"', (field, problem, text) => {
  expect(read({ [field]: text }).problems[field]).toBe(problem)
})

test('a name loses its stray spaces', () => {
  expect(read({ name: '  Museum \n Island ' }).values.name).toBe('Museum Island')
})

test('an emoji counts as one character', () => {
  expect(read({ name: '🌅'.repeat(80) }).problems).toBeUndefined()
})

test('two Spots cannot share a position', () => {
  expect(read({}, [{ lat: 52.52, lon: 13.405 }]).problems).toEqual({ lat: 'taken' })
})

test('a whole position in one field is shared between the two', () => {
  const form = spreadPosition({ lat: '1', lon: 'geo:52.52,13.405' }, 'lon', 'en')

  expect(form).toEqual({ lat: '52.52', lon: '13.405' })
})

test('degrees and minutes in one field are not taken for a whole position', () => {
  const form = { lat: '52 31.2', lon: '' }

  expect(spreadPosition(form, 'lat', 'en')).toBe(form)
})

test('a moved Spot keeps its id and takes the zone of its new position', () => {
  const spot = asSpot(LISBON)

  expect(editedSpot(spot, read().values)).toMatchObject({ id: spot.id, timezone: 'Europe/Berlin' })
})

test('saving an untouched form leaves any Spot as it was', () => {
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true })

  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      const spot = asSpot(LISBON, { lat, lon })
      expect(editedSpot(spot, read(formOf(spot)).values)).toEqual(spot)
    })
  )
})
