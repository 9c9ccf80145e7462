import { spotList } from '../../../utils/places/spotList'
import { asSpot, INNSBRUCK, LISBON, LONGYEARBYEN, REYKJAVIK } from '../../fixtures/places'
import { FAIR_40, GREAT_80, HIDDEN_68, steadyForecast } from '../../fixtures/skies'
import { FIVE_SPOTS } from '../../fixtures/spots'

const AFTERNOON = Date.parse('2027-09-23T14:00Z')
const GOOD_58 = { ...GREAT_80, highCloud: 0 }
const [SEEGRUBE, , EIBSEE] = FIVE_SPOTS

const site = (place, sky) => ({ place, forecast: sky && steadyForecast(place, sky, AFTERNOON) })
const namesOf = ({ rows }) => rows.map((row) => row.site.place.name)
const list = (sites, options) =>
  spotList(sites, { here: INNSBRUCK, now: AFTERNOON, order: 'sky', language: 'en', ...options })

test('by sky, the best comes first and a Spot with no forecast last', () => {
  const sites = [site(SEEGRUBE, null), site(EIBSEE, FAIR_40), site(LISBON, GREAT_80)]

  expect(namesOf(list(sites))).toEqual(['Lisbon', 'Eibsee', 'Seegrube'])
})

test('of two equal skies the nearer comes first', () => {
  const sites = [site(EIBSEE, GREAT_80), site(SEEGRUBE, GREAT_80)]

  expect(namesOf(list(sites))).toEqual(['Seegrube', 'Eibsee'])
})

test('by distance, the nearest comes first', () => {
  const sites = [site(LISBON, GREAT_80), site(SEEGRUBE, FAIR_40), site(EIBSEE, GREAT_80)]

  expect(namesOf(list(sites, { order: 'distance' }))).toEqual(['Seegrube', 'Eibsee', 'Lisbon'])
})

test('names sort as a person would sort them', () => {
  const sites = ['Pier 10', 'zoo', 'Pier 2', 'Étretat'].map((name) =>
    site(asSpot(LISBON, { name }))
  )

  expect(namesOf(list(sites, { order: 'name' }))).toEqual(['Étretat', 'Pier 2', 'Pier 10', 'zoo'])
})

describe('the best Spot nearby', () => {
  test('is not a better one far away', () => {
    expect(list([site(LISBON, GREAT_80), site(EIBSEE, FAIR_40)]).best.site.place).toBe(EIBSEE)
  })

  test('is not a hidden sky while another is worth going out for', () => {
    expect(list([site(SEEGRUBE, HIDDEN_68), site(EIBSEE, GOOD_58)]).best.site.place).toBe(EIBSEE)
  })

  test("is not tomorrow's while tonight lasts at another", () => {
    const east = { ...SEEGRUBE, lon: 12.6 }
    const now = Date.parse('2027-09-23T17:39Z')

    expect(list([site(east, GREAT_80), site(EIBSEE, FAIR_40)], { now }).best.site.place).toBe(
      EIBSEE
    )
  })

  test('is none without Here', () => {
    expect(list([site(EIBSEE, GREAT_80)], { here: null }).best).toBeNull()
  })
})

test("after the last light, the next sunset is tomorrow's", () => {
  const [row] = list([site(EIBSEE)], { now: Date.parse('2027-09-23T20:00Z') }).rows

  expect(row).toMatchObject({ isTomorrow: true, sunset: { date: '2027-09-24' } })
})

test("just after midnight, the next sunset can still be yesterday's", () => {
  const [row] = list([site(REYKJAVIK)], { now: Date.parse('2027-06-22T00:01Z') }).rows

  expect(row).toMatchObject({ isTomorrow: false, sunset: { date: '2027-06-21' } })
})

test('a Spot in polar night has no sunset and no score', () => {
  const [row] = list([site(LONGYEARBYEN)], { now: Date.parse('2027-12-21T12:00Z') }).rows

  expect(row.sunset).toMatchObject({ at: null, sky: null, polar: 'night' })
})
