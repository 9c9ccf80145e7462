import * as fc from 'fast-check'

import { coordinatesText } from '../../../utils/places/place'
import { parsePosition } from '../../../utils/places/typedPosition'
import { anyPlace } from '../../fixtures/arbitraries'

const near = (lat, lon) => ({
  position: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
})

test.each([
  '52.52, 13.405',
  '52.52,13.405',
  '52.52 13.405',
  '52.52\t13.405\n',
  '52.52/13.405',
  '+52.52, +13.405',
  '(52.52, 13.405)',
  '52.52, 13.405.',
  '52.52，13.405',
  '52,52; 13,405',
  '52,52\u00a0; 13,405',
  '52,52 13,405',
  '52,52, 13,405',
  '52,52,13,405',
  '52.52N 13.405E',
  '52.52n13.405e',
  'N52.52E13.405',
  'N 52.52, E 13.405',
  '13.405E 52.52N',
  '\u200e52.52000° N, 13.40500° E',
  '52,52000° N, 13,40500° E',
  `52°31'12"N 13°24'18"E`,
  `52°31'12.0"N, 13°24'18.0"E`,
  `52º31'12''N 13º24'18''E`,
  '52°31’12”N 13°24’18”E',
  '52° 31′ 12″ nord, 13° 24′ 18″ est',
  '52°31′12″N 13°24′18″E\ufeff / \ufeff52.52°N 13.405°E\ufeff / 52.52; 13.405',
  `52 deg 31' 12.00" N, 13 deg 24' 18.00" E`,
  '52 31 12 N 13 24 18 E',
  '52:31:12N 13:24:18E',
  'N 52° 31.200 E 013° 24.300',
  '52 31.2, 13 24.3',
  'Latitude: 52.52\nLongitude: 13.405',
  'GPS coordinates: 52.52, 13.405',
  'lat=52.52, lon=13.405',
  '{"lng": 13.405, "lat": 52.52}',
])('%j is Berlin', (text) => {
  expect(parsePosition(text, 'en')).toEqual(near(52.52, 13.405))
})

test.each([
  'geo:52.52,13.405',
  'GEO:52.52,13.405,34;u=10',
  'geo:0,0?q=52.52,13.405(Berlin)',
  'https://www.google.com/maps/@52.52,13.405,15z',
  'https://www.google.com/maps/place/Berlin/@52.5,13.1,10z/data=!3m1!8m2!3d52.52!4d13.405!16z',
  'https://www.google.com/maps/search/?api=1&query=52.52%2C13.405',
  'https://www.google.com/maps/search/52.52,+13.405?entry=tts',
  'https://maps.apple.com/?ll=52.52,13.405&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=52.52,13.405&name=Berlin',
  'https://www.openstreetmap.org/#map=15/52.52/13.405',
  'https://www.openstreetmap.org/?mlat=52.52&mlon=13.405#map=9/52.4/13.1',
  'https://www.bing.com/maps?cp=52.52%7E13.405&lvl=11',
  'Meet me here: https://maps.google.com/?q=52.52,13.405 at six',
])('the link %s is Berlin', (text) => {
  expect(parsePosition(text, 'en')).toEqual(near(52.52, 13.405))
})

test.each(['−33.87 151.21', '–33.87, 151.21', '33.87 south, 151.21 east', '-33.87 S 151.21 E'])(
  '%s is Sydney',
  (text) => {
    expect(parsePosition(text, 'en')).toEqual(near(-33.87, 151.21))
  }
)

test('a minus before zero degrees still counts', () => {
  expect(parsePosition(`51°30' -0°7.5'`, 'en')).toEqual(near(51.5, -0.125))
})

test.each(['fr', 'es'])('O is west in %s', (language) => {
  expect(parsePosition('40°24′N 3°42′O', language)).toEqual(near(40.4, -3.7))
})

test('O is not guessed at in English, since a German means east by it', () => {
  expect(parsePosition('52°31′N 13°24′O', 'en')).toEqual({ problem: 'unreadable' })
})

test.each([
  ['91, 13.405', 'latRange'],
  ['151.21, -33.87', 'latRange'],
  ['geo:91,13', 'latRange'],
  ['52.52, 181', 'lonRange'],
  ['52.52', 'incomplete'],
  ['52.52, ', 'incomplete'],
  ['52,52', 'incomplete'],
  [`52°31'12"N`, 'incomplete'],
  ['52 31 N', 'incomplete'],
  ['13° 24.3 E', 'incomplete'],
  ['N 52 31.2', 'incomplete'],
  ['52,52,13', 'ambiguous'],
  ['52 31 13 24', 'ambiguous'],
  ['52.52N 13.405N', 'unreadable'],
  [`52°75'N 13°24'E`, 'unreadable'],
  ['52.52 - 13.405', 'unreadable'],
  ['https://maps.app.goo.gl/AbC123', 'link'],
  ['https://maps.google.com/?q=12,5th+Avenue', 'link'],
  ['geo:0,0?q=Berlin', 'link'],
])('%s has the problem "%s"', (text, problem) => {
  expect(parsePosition(text, 'en')).toEqual({ problem })
})

test.each([
  'Berlin',
  'paris tx',
  '100',
  '100 Mile House',
  'Paris 15',
  '9 de Julio',
  'Sens',
  '東京',
])('%s is left to the search by name', (text) => {
  expect(parsePosition(text, 'es')).toBeNull()
})

describe('any position', () => {
  const seconds = (mostDeg) => fc.integer({ min: -mostDeg * 3600, max: mostDeg * 3600 })
  const sideOf = (value, [positive, negative]) => (value < 0 ? negative : positive)
  const decimal = (value) => (value / 3600).toFixed(6)

  function sexagesimal(value) {
    const size = Math.abs(value)
    return `${Math.floor(size / 3600)}°${Math.floor(size / 60) % 60}'${size % 60}"`
  }

  test.each([
    ['with a decimal point', decimal],
    ['with a decimal comma', (value) => decimal(value).replace('.', ',')],
    [
      'with its side first',
      (value, sides) => `${sideOf(value, sides)} ${decimal(Math.abs(value))}`,
    ],
    ['in minutes and seconds', (value, sides) => sexagesimal(value) + sideOf(value, sides)],
  ])('reads back when written %s', (_, write) => {
    const anyGap = fc.constantFrom(' ', ',', ', ', ';', ' ; ', '\n', ' / ')

    fc.assert(
      fc.property(seconds(90), seconds(180), anyGap, (lat, lon, gap) => {
        const text = write(lat, 'NS') + gap + write(lon, 'EW')
        expect(parsePosition(text, 'en')).toEqual(near(lat / 3600, lon / 3600))
      }),
      { numRuns: 500 }
    )
  })

  test('reads back as the app itself writes it', () => {
    fc.assert(
      fc.property(anyPlace, (place) => {
        expect(parsePosition(coordinatesText(place), 'fr')).toEqual(near(place.lat, place.lon))
      })
    )
  })
})

test('no jumble of digits and marks gives a position off the globe', () => {
  const anyJumble = fc.string({ unit: fc.constantFrom(...`0123456789  ..,,;-°'"NSEW`) })

  fc.assert(
    fc.property(anyJumble, (text) => {
      const { lat, lon } = parsePosition(text, 'en')?.position ?? { lat: 0, lon: 0 }
      return Math.abs(lat) <= 90 && Math.abs(lon) <= 180
    }),
    { numRuns: 3000 }
  )
})
