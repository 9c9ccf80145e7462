import { whereText } from '../../../utils/places/placeText'
import { matchesName, readQuery } from '../../../utils/places/query'
import { ENGLISH, FRENCH } from '../../fixtures/formats'
import { asSpot, INNSBRUCK, NEW_YORK, REYKJAVIK, TROMSO } from '../../fixtures/places'

test('a name is searched without its stray spaces', () => {
  expect(readQuery('  new \u00a0york ', 'en')).toEqual({ name: 'new york' })
})

test('spaces alone are no query', () => {
  expect(readQuery('   ', 'en')).toEqual({})
})

test('a name of over 200 characters is refused', () => {
  expect(readQuery('x'.repeat(201), 'en')).toEqual({ problem: 'tooLong' })
})

test('a link may be longer than a name', () => {
  const link = `geo:52.52,13.405?label=${'x'.repeat(300)}`

  expect(readQuery(link, 'en')).toEqual({ position: { lat: 52.52, lon: 13.405 } })
})

test.each([
  ['tromso', TROMSO],
  ['REYKJAVI', REYKJAVIK],
  ['york new', NEW_YORK],
  ['cable', asSpot(INNSBRUCK, { note: 'Last cable car 23:30' })],
])('"%s" matches a saved place', (name, place) => {
  expect(matchesName(place, name)).toBe(true)
})

test.each(['ork', 'new jersey', '?'])('"%s" does not match New York', (name) => {
  expect(matchesName(NEW_YORK, name)).toBe(false)
})

test("a place's kind and country are in the user's language", () => {
  const peak = { ...INNSBRUCK, kind: 'peak', region: 'Tyrol' }

  expect(whereText(peak, FRENCH)).toBe('Sommet · Tyrol, Autriche')
})

test('a country that has no name yet shows its code', () => {
  expect(whereText({ ...INNSBRUCK, country: 'ZZ' }, ENGLISH)).toBe('ZZ')
})
