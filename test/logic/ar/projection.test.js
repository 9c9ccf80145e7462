import * as fc from 'fast-check'

import { poseFromRotation, steadiedPose } from '../../../utils/ar/pose'
import {
  angleToward,
  lensFor,
  project,
  projectLines,
  turnForDrag,
  viewOf,
} from '../../../utils/ar/projection'
import { directionOf, dot } from '../../../utils/ar/vectors'
import { RADIANS_PER_DEGREE } from '../../../utils/numbers'
import { sunPosition } from '../../../utils/sun/position'
import { LONDON, SYDNEY, TROMSO } from '../../fixtures/places'
import { poseToward } from '../../fixtures/poses'

const LENS = lensFor({ width: 390, height: 844 })
const at = (x, y) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) })
const CENTRE = at(195, 422)

const degrees = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100)
// Exactly upright, a phone's angles are not unique, and no sensor holds one there.
const anyElevation = degrees(-85, 85).filter((elevation) => elevation !== 0)
const anyAim = fc.record({
  azimuth: degrees(0, 360),
  elevation: anyElevation,
  roll: degrees(-180, 180),
})

const looking = (aim, turnDeg = 0) => viewOf(poseToward(aim), LENS, turnDeg)
const toward = (azimuth, elevation) => directionOf({ azimuth, elevation })

/** The angles of a phone whose axes are given in a platform's own frame of reference. */
function anglesOf({ right, up, forward }) {
  return {
    alpha: Math.atan2(-up[0], up[1]),
    beta: Math.asin(up[2]),
    gamma: Math.atan2(-right[2], -forward[2]),
  }
}

// Android's frame is east, north and up. Core Motion's is north, west and up.
const northWestUp = ([east, north, up]) => [north, -east, up]
const SENSORS = {
  android: anglesOf,
  ios: ({ right, up, forward }) =>
    anglesOf({ right: northWestUp(right), up: northWestUp(up), forward: northWestUp(forward) }),
}

describe.each(['ios', 'android'])('with the sensors of %s', (platform) => {
  function viewThroughSensors(aim, declinationDeg) {
    const magneticAim = { ...aim, azimuth: aim.azimuth - declinationDeg }
    const rotation = SENSORS[platform](poseToward(magneticAim))
    return viewOf(poseFromRotation(rotation, platform), LENS, declinationDeg)
  }

  describe.each([
    ['upright, at a London sunset', LONDON, '2027-03-20T18:10Z', 1],
    ['tilted, at a London noon', LONDON, '2027-06-21T12:00Z', 1],
    ['upright, at a Sydney sunrise', SYDNEY, '2027-06-20T21:05Z', 13],
    ['tilted, with Sydney’s sun just east of north', SYDNEY, '2027-06-21T01:50Z', 13],
    ['tilted, with Sydney’s sun just west of north', SYDNEY, '2027-06-21T02:05Z', 13],
    ['at the midnight sun, due north', TROMSO, '2027-06-21T22:46Z', 11],
  ])('%s', (_, place, time, declinationDeg) => {
    test.each([0, 30, -90, 180])('pointing at the sun centres it, rolled by %d°', (roll) => {
      const sun = sunPosition(place, Date.parse(time))
      const view = viewThroughSensors({ ...sun, roll }, declinationDeg)

      expect(project(view, directionOf(sun))).toEqual(CENTRE)
    })
  })

  test('however the phone is held, what is beside its aim lands where the camera shows it', () => {
    fc.assert(
      fc.property(anyAim, degrees(-30, 30), (aim, declinationDeg) => {
        const beside = toward(aim.azimuth + 7, aim.elevation + 4)
        const { x, y } = project(looking(aim), beside)

        expect(project(viewThroughSensors(aim, declinationDeg), beside)).toEqual(at(x, y))
      })
    )
  })
})

test.each([
  ['android', 0, 0],
  ['android', Math.PI / 2, 270],
  ['ios', 0, 270],
  ['ios', -Math.PI / 2, 0],
])('an upright %s phone with an alpha of %d faces %d°', (platform, alpha, bearing) => {
  const pose = poseFromRotation({ alpha, beta: Math.PI / 2, gamma: 0 }, platform)

  expect(dot(pose.forward, toward(bearing, 0))).toBeCloseTo(1)
})

test('the top of the screen is half the field of view above the aim', () => {
  expect(project(looking({ azimuth: 90, elevation: 0 }), toward(90, 33.5))).toEqual(at(195, 0))
})

test('facing north, 355° is as far to the left as 5° is to the right', () => {
  const view = looking({ azimuth: 0, elevation: 0 })

  expect([355, 5].map((azimuth) => project(view, toward(azimuth, 0)))).toEqual([
    at(195 - 55.8, 422),
    at(195 + 55.8, 422),
  ])
})

test('on a screen wider than the sensor, the width sets the scale', () => {
  expect(lensFor({ width: 900, height: 1000 }).focalPx).toBe(
    lensFor({ width: 900, height: 1200 }).focalPx
  )
})

test('rolling the phone clockwise leans the labels the other way', () => {
  const view = looking({ azimuth: 200, elevation: 20, roll: 30 })

  expect(view.slantRad / RADIANS_PER_DEGREE).toBeCloseTo(-30)
})

test('nothing behind the camera is drawn', () => {
  fc.assert(
    fc.property(anyAim, anyAim, (aim, other) => {
      fc.pre(dot(directionOf(aim), directionOf(other)) <= 0)

      expect(project(looking(aim), directionOf(other))).toBeNull()
    })
  )
})

test('a line that passes behind the camera is not joined across the screen', () => {
  const line = [10, 20, 180, 340, 350].map((azimuth) => toward(azimuth, 0))
  const path = projectLines(looking({ azimuth: 0, elevation: 0 }), [line])

  expect(path.match(/[ML]/g).join('')).toBe('MLML')
})

test('there is no arrow to a sun on screen', () => {
  expect(angleToward(looking({ azimuth: 180, elevation: 0 }), toward(190, 20))).toBeNull()
})

test.each([
  ['just off the right edge', toward(200, 0), 0],
  ['overhead', toward(180, 70), -90],
  ['under the ground', toward(180, -50), 90],
  ['behind the right shoulder', toward(350, 0), 0],
  ['behind the left shoulder', toward(10, -0.01), 180],
])('the arrow points the short way to a sun %s', (_, sun, expectedDeg) => {
  const angle = angleToward(looking({ azimuth: 180, elevation: 0 }), sun)

  expect(angle / RADIANS_PER_DEGREE).toBeCloseTo(expectedDeg, 0)
})

test.each([
  ['upright', { elevation: 0 }, { changeX: 10, changeY: 0 }],
  ['tilted', { elevation: 55 }, { changeX: -10, changeY: 0 }],
  ['on its side', { elevation: 10, roll: 90 }, { changeX: 0, changeY: 10 }],
])('with the phone %s, the sun follows a drag along the horizon', (_, holding, drag) => {
  const aim = { azimuth: 250, ...holding }
  const dragged = looking(aim, turnForDrag(looking(aim), drag))

  expect(project(dragged, directionOf(aim))).toEqual(at(195 + drag.changeX, 422 + drag.changeY))
})

test('a tremble across north moves the picture by a fraction of itself', () => {
  const [shown, measured] = [359.8, 0.2].map((azimuth) => poseToward({ azimuth, elevation: 0 }))
  const [east, north] = steadiedPose(shown, measured).forward

  expect(Math.atan2(east, north) / RADIANS_PER_DEGREE).toBeCloseTo(-0.14, 1)
})

test('a half turn is followed at once', () => {
  const [shown, measured] = [0, 180].map((azimuth) => poseToward({ azimuth, elevation: 0 }))

  expect(dot(steadiedPose(shown, measured).forward, measured.forward)).toBeCloseTo(1)
})
