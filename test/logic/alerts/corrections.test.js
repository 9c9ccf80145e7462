import { applyCorrection } from '../../../jobs/corrections'
import { recordForecasts } from '../../../stores/forecasts'
import { siteOf } from '../../../stores/sites'
import { watchedPlaces } from '../../../utils/alerts/corrections'
import { MOST_MESSAGE_BYTES, readWatch } from '../../../utils/alerts/protocol'
import { roughPosition } from '../../../utils/places/geometry'
import { sunEvent } from '../../../utils/sun/sunEvent'
import { HOUR_MS } from '../../../utils/time/units'
import { LONDON } from '../../fixtures/places'
import { ruleWith } from '../../fixtures/rules'
import { FAIR_40, GREAT_80, HIDDEN_68, steadyForecast } from '../../fixtures/skies'

const NOW = Date.parse('2027-03-20T12:00Z')

/** Each rule has a Spot of its own, one degree further south than the last. */
function watchedFor(ruleChanges) {
  const rules = ruleChanges.map((changes, index) => ruleWith({ placeId: `${index}`, ...changes }))
  const sites = rules.map((_, index) => {
    const place = { ...LONDON, lat: LONDON.lat - index }
    return { place, forecast: steadyForecast(place, HIDDEN_68, NOW) }
  })
  return watchedPlaces({ rules, sites: { ...sites }, now: NOW })
}

describe('what the phone tells the backend', () => {
  test('has no position finer than a kilometre and no time finer than an hour', () => {
    const [{ lat, lon, moments }] = watchedFor([{}])

    expect([lat, lon]).toEqual([51.51, -0.13])
    expect(moments.filter(({ time }) => time % HOUR_MS !== 0)).toEqual([])
  })

  test('leaves out the place of a rule that is off', () => {
    expect(watchedFor([{ enabled: false }])).toEqual([])
  })

  test("stays within the backend's limits however many places have rules", () => {
    const message = JSON.stringify({ type: 'watch', places: watchedFor(Array(50).fill({})) })

    expect(readWatch(message).places).toHaveLength(20)
    expect(message.length).toBeLessThan(MOST_MESSAGE_BYTES)
  })

  test('keeps a place with a minimum score when there are too many', () => {
    const watched = watchedFor([...Array(30).fill({}), { minScore: 75 }])

    expect(watched[0].lat).toBe(21.51)
  })
})

describe('a correction', () => {
  const sunsetScore = (date) => sunEvent(siteOf(LONDON), date, 'pm').sky.score

  function correctTonight(fetchedAt) {
    const hours = [{ time: Date.parse('2027-03-20T18:00Z'), ...FAIR_40 }]
    applyCorrection({ ...roughPosition(LONDON), fetchedAt, hours })
  }

  test('replaces its own hours and keeps the others', () => {
    recordForecasts([steadyForecast(LONDON, GREAT_80, NOW)])
    correctTonight(NOW + HOUR_MS)

    expect(['2027-03-20', '2027-03-21'].map(sunsetScore)).toEqual([40, 80])
  })

  test('is dropped if the phone already holds a newer forecast', () => {
    recordForecasts([steadyForecast(LONDON, GREAT_80, NOW)])
    correctTonight(NOW - HOUR_MS)

    expect(sunsetScore('2027-03-20')).toBe(80)
  })

  test('becomes the forecast of a place that had none', () => {
    correctTonight(NOW)

    expect(sunsetScore('2027-03-20')).toBe(40)
  })
})
