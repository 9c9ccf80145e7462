// A pose is how the phone is held: the directions of its screen's `right` and `up`, and `forward`
// through its camera. It is kept as vectors because the sensors' angles jump by up to 180° as the
// phone passes upright, which is just how one holds it to look at the horizon.

import { mix } from '../numbers.js'
import { cross, unit } from './vectors.js'

// With a yaw of zero, Android's phone lies with its top to the north, and iOS's with its right edge.
const YAW_OFFSETS_RAD = { android: 0, ios: Math.PI / 2 }

// A still hand's tremble moves the picture by only this share of itself at each reading.
const RESTING_SHARE = 0.12
// A sweep of this much (about 15°) is followed at once, so that smoothing never feels like lag.
const SWEEP_LENGTH = 0.26

/**
 * The pose, from magnetic north, for a DeviceMotion `rotation` on 'ios' or 'android'. The phone's
 * axes are the columns of Rz(yaw) · Rx(beta) · Ry(gamma), and the camera looks against the third.
 */
export function poseFromRotation({ alpha, beta, gamma }, platform) {
  const { sin, cos } = Math
  const yaw = alpha + YAW_OFFSETS_RAD[platform]
  const right = [
    cos(yaw) * cos(gamma) - sin(yaw) * sin(beta) * sin(gamma),
    sin(yaw) * cos(gamma) + cos(yaw) * sin(beta) * sin(gamma),
    -cos(beta) * sin(gamma),
  ]
  const up = [-sin(yaw) * cos(beta), cos(yaw) * cos(beta), sin(beta)]
  return { right, up, forward: cross(up, right) }
}

/** The pose to show next: part of the way from the one `shown`, if any, to the one `measured`. */
export function steadiedPose(shown, measured) {
  if (!shown) return measured

  const moved = (axis) => Math.hypot(...shown[axis].map((part, i) => part - measured[axis][i]))
  const sweep = Math.min(Math.max(moved('forward'), moved('up')) / SWEEP_LENGTH, 1)
  const share = mix(RESTING_SHARE, 1, sweep)
  const blended = (axis) => shown[axis].map((part, i) => mix(part, measured[axis][i], share))

  const forward = unit(blended('forward'))
  const right = unit(cross(forward, blended('up')))
  return { right, up: cross(right, forward), forward }
}
