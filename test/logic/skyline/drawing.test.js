import * as fc from 'fast-check'

import {
  bearingMarks,
  momentNear,
  pathThrough,
  plotTrack,
  timeMarks,
} from '../../../utils/skyline/drawing'
import { fullFrame, meetingFrame } from '../../../utils/skyline/frame'
import { skylineMeeting } from '../../../utils/skyline/meeting'
import { dayTrack, meetingTrack, sunEdgeAt } from '../../../utils/skyline/track'
import { MINUTE_MS } from '../../../utils/time/units'
import { anyDate, anyPlace } from '../../fixtures/arbitraries'
import { ENGLISH } from '../../fixtures/formats'
import { DEEP_GORGE, FLAT, SUMMIT, WESTERN_RIDGE } from '../../fixtures/horizons'
import { INNSBRUCK, KATHMANDU, TROMSO } from '../../fixtures/places'

const SIZE = { width: 320, height: 190 }

const anyScene = fc.record({
  place: anyPlace,
  horizon: fc.constantFrom(null, FLAT, WESTERN_RIDGE, SUMMIT, DEEP_GORGE),
  date: anyDate,
  side: fc.constantFrom('am', 'pm'),
})

function draw({ place, horizon = null, date = '2027-09-23', side = 'pm' }) {
  const meeting = skylineMeeting({ place, horizon }, date, side)
  const frame = meetingFrame({ place, horizon }, meeting, SIZE)
  const points = plotTrack(frame, meetingTrack(place, meeting))
  return { meeting, frame, points, sun: frame.pointOf(sunEdgeAt(place, meeting.at)) }
}

test('the sun is drawn on the ridge at the visible sunset', () => {
  const { frame, sun } = draw({ place: INNSBRUCK, horizon: WESTERN_RIDGE })

  expect(sun.y).toBeCloseTo(frame.yOf(9), 0)
})

test('anywhere and on any date, the sun is well inside the picture', () => {
  fc.assert(
    fc.property(anyScene, (scene) => {
      const { x, y } = draw(scene).sun

      expect(Math.min(x, y, SIZE.width - x, SIZE.height - y)).toBeGreaterThan(30)
    })
  )
})

test('anywhere and on any date, a finger on the sun reads its moment', () => {
  fc.assert(
    fc.property(anyScene, (scene) => {
      const { meeting, frame, points, sun } = draw(scene)

      expect(Math.abs(momentNear(frame, points, sun) - meeting.at)).toBeLessThan(MINUTE_MS)
    })
  )
})

test('the path is marked at round times of a clock with an odd offset', () => {
  const { frame, points, sun } = draw({ place: KATHMANDU })
  const { timezone } = KATHMANDU
  const marks = timeMarks(frame, points, { timezone, taken: [sun] })

  expect(marks.map(({ at }) => ENGLISH.time(at, timezone))).toEqual(['17:00', '17:30'])
})

test('the bearings under the midnight sun run on across north', () => {
  const { frame } = draw({ place: TROMSO, date: '2027-06-21' })

  expect(bearingMarks(frame).map(({ azimuth }) => azimuth)).toEqual([345, 350, 355, 0, 5, 10, 15])
})

test('a path that goes off one side of the sky is not drawn back across it', () => {
  const frame = fullFrame(FLAT, dayTrack(TROMSO, '2027-06-21'), SIZE)
  const points = [350, 355, 5, 10].map((azimuth) => frame.pointOf({ azimuth, elevation: 3 }))

  expect(pathThrough(frame, points).match(/[ML]/g).join('')).toBe('MLML')
})
