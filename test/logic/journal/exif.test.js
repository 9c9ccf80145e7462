import * as fc from 'fast-check'

import { exifMoment, exifPosition } from '../../../utils/journal/exif'
import { anyInstant } from '../../fixtures/arbitraries'

describe('a photo’s time', () => {
  test.each(['2023:12:30 23:04:21', '2023-12-30T23:04:21', '2023:12:30 23:04'])(
    '%s with no offset is a reading of the clock',
    (DateTimeOriginal) => {
      expect(exifMoment({ DateTimeOriginal })).toEqual({ date: '2023-12-30', hour: 23, minute: 4 })
    }
  )

  test('with an offset is an instant', () => {
    const exif = { DateTimeOriginal: '2023:12:30 23:04:21', OffsetTimeOriginal: '+05:45' }

    expect(exifMoment(exif)).toEqual({ at: Date.parse('2023-12-30T17:19:21Z') })
  })

  test('with a blank offset is a reading of the clock', () => {
    const exif = { DateTimeOriginal: '2023:12:30 23:04:21', OffsetTimeOriginal: '   :  ' }

    expect(exifMoment(exif)).toMatchObject({ hour: 23 })
  })

  test.each([undefined, '', '0000:00:00 00:00:00', '2023:02:30 10:00:00', '2023:12:30 25:00:00'])(
    '%p is unknown',
    (DateTimeOriginal) => expect(exifMoment({ DateTimeOriginal })).toBeNull()
  )

  test('is read back to the second', () => {
    fc.assert(
      fc.property(anyInstant, (instant) => {
        const clock = new Date(instant).toISOString().slice(0, 19)
        const DateTimeOriginal = clock.replaceAll('-', ':').replace('T', ' ')

        expect(exifMoment({ DateTimeOriginal, OffsetTimeOriginal: '+00:00' })).toEqual({
          at: instant - (instant % 1000),
        })
      })
    )
  })
})

describe('a photo’s position', () => {
  const SOUTH_WEST = { GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' }

  test.each([
    ['iOS', { GPSLatitude: 33.45, GPSLongitude: 70.67 }],
    ['Android', { GPSLatitude: -33.45, GPSLongitude: -70.67 }],
  ])('lies in the right hemispheres as %s gives it', (_, degrees) => {
    expect(exifPosition({ ...SOUTH_WEST, ...degrees })).toEqual({ lat: -33.45, lon: -70.67 })
  })

  test('may lie on the equator', () => {
    expect(exifPosition({ GPSLatitude: 0, GPSLongitude: 32.5 })).toEqual({ lat: 0, lon: 32.5 })
  })

  test.each([
    ['missing', {}],
    ['0°, 0°', { ...SOUTH_WEST, GPSLatitude: 0, GPSLongitude: 0 }],
    ['half there', { GPSLatitude: 47 }],
    ['off the earth', { GPSLatitude: 91, GPSLongitude: 11 }],
  ])('is unknown when it is %s', (_, exif) => expect(exifPosition(exif)).toBeNull())
})
