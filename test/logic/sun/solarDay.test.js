import { readFileSync } from 'node:fs'

import { solarDay } from '../../../utils/sun/solarDay'
import { lightWindows, wholeWindows } from '../../../utils/sun/windows'
import { ENGLISH, plain } from '../../fixtures/formats'
import { APIA, KATHMANDU, KIRITIMATI, REYKJAVIK, TROMSO } from '../../fixtures/places'

// Computed with PyEphem 4.1. An empty cell is a crossing that does not happen.
const [COLUMNS, ...ROWS] = readFileSync(require.resolve('../../fixtures/almanac.csv'), 'utf8')
  .trim()
  .split(/\r?\n/)
  .map((line) => line.split(','))
const ALMANAC = ROWS.map((cells) =>
  Object.fromEntries(COLUMNS.map((name, at) => [name, cells[at]]))
)
const CROSSINGS = COLUMNS.slice(COLUMNS.indexOf('blueStartAM'), COLUMNS.indexOf('blueEndPM') + 1)

const shown = (place, date, field) =>
  plain(ENGLISH.time(solarDay(place, date)[field], place.timezone, date))

describe.each(ALMANAC)('$place on $date', (row) => {
  const day = solarDay(
    { lat: Number(row.lat), lon: Number(row.lon), timezone: row.timezone },
    row.date
  )

  test('has the crossings that the almanac has, to within seconds', () => {
    const toleranceMs = Math.abs(row.lat) < 60 ? 10000 : 60000
    const agrees = (field) =>
      row[field]
        ? Math.abs(day[field] - Date.parse(row[field])) <= toleranceMs
        : day[field] === null

    expect(CROSSINGS.filter((field) => !agrees(field))).toEqual([])
  })

  test('rises and sets on the bearings that the almanac has', () => {
    const agrees = (field) =>
      row[field] ? Math.abs(day[field] - row[field]) < 0.3 : day[field] === null

    expect(['sunriseAzimuth', 'sunsetAzimuth'].filter((field) => !agrees(field))).toEqual([])
  })
})

test.each([
  { place: APIA, times: ['06:10', '19:02'] },
  { place: KIRITIMATI, times: ['06:38', '18:40'] },
])(
  '$place.name, across the date line, keeps both events on the date asked for',
  ({ place, times }) => {
    expect(['sunrise', 'sunset'].map((event) => shown(place, '2027-01-15', event))).toEqual(times)
  }
)

test('a zone with an odd offset gets its own clock time', () => {
  expect(shown(KATHMANDU, '2027-03-20', 'sunrise')).toBe('06:08')
})

test('a sunset after midnight belongs to the evening that it ends', () => {
  expect(shown(REYKJAVIK, '2027-06-21', 'sunset')).toBe('00:04 +1')
})

test('the last sunrise of spring is followed by no sunset', () => {
  expect(shown(TROMSO, '2027-05-18', 'sunrise')).toBe('01:01')
  expect(solarDay(TROMSO, '2027-05-18')).toMatchObject({ sunset: null, polar: 'day' })
})

test('where the sun stays under 6°, the two golden hours meet at solar noon', () => {
  const day = solarDay(REYKJAVIK, '2027-12-21')

  expect(day).toMatchObject({ goldenEndAM: null, goldenStartPM: null })
  expect(lightWindows(day)).toMatchObject({
    goldenAM: { end: day.solarNoon },
    goldenPM: { start: day.solarNoon },
  })
})

test('a golden hour that lasts through the night is shown with its end', () => {
  const { goldenPM } = wholeWindows(TROMSO, '2027-06-21')

  expect(goldenPM.end).toBe(solarDay(TROMSO, '2027-06-22').goldenEndAM)
})
