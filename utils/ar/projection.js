// The camera is a pinhole: a direction lands on the screen at its sideways and upward parts, divided
// by its forward part and scaled by the focal length. A view is a pose joined to a lens. All that
// takes one runs on the UI thread at every frame, and so is a worklet.

import { RADIANS_PER_DEGREE } from '../numbers.js'
import { dot, turned } from './vectors.js'

// The camera does not report its field of view. This is a usual main camera's, on the long side.
const FIELD_OF_VIEW_DEG = 67
const SENSOR_ASPECT = 4 / 3
// The cosine of 60°. Whatever lies further than that from straight ahead is far off any screen.
const LEAST_DEPTH = 0.5
// Looking straight up, the least drag would spin the sky. This keeps that within reason.
const LEAST_LEVELNESS = 0.1

/** The camera's picture is cropped to fill a screen, so its long side may reach past the edges. */
export function lensFor({ width, height }) {
  const longSidePx = Math.max(height, width * SENSOR_ASPECT)
  const focalPx = longSidePx / 2 / Math.tan((FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE)
  return { width, height, focalPx }
}

/** `turnDeg` is added to the pose's bearing: the declination, and any correction made by hand. */
export function viewOf(pose, lens, turnDeg) {
  'worklet'
  return {
    lens,
    right: turned(pose.right, turnDeg),
    up: turned(pose.up, turnDeg),
    forward: turned(pose.forward, turnDeg),
    // How far the horizon leans on the screen, clockwise.
    slantRad: Math.atan2(pose.right[2], pose.up[2]),
  }
}

/** A direction's `{ x, y }` from the screen's top left, or null if it is beside or behind the camera. */
export function project({ lens, right, up, forward }, direction) {
  'worklet'
  const depth = dot(direction, forward)
  if (depth < LEAST_DEPTH) return null
  return {
    x: lens.width / 2 + (lens.focalPx * dot(direction, right)) / depth,
    y: lens.height / 2 - (lens.focalPx * dot(direction, up)) / depth,
  }
}

/** An SVG path of the parts of `lines`, each a list of directions, that are before the camera. */
export function projectLines(view, lines) {
  'worklet'
  let path = ''
  for (const line of lines) {
    let isJoined = false
    for (const direction of line) {
      const point = project(view, direction)
      if (point) path += `${isJoined ? 'L' : 'M'}${point.x.toFixed(1)} ${point.y.toFixed(1)}`
      isJoined = point !== null
    }
  }
  return path
}

/** Which way to turn for a direction, in radians clockwise from the right. Null if it is on screen. */
export function angleToward(view, direction) {
  'worklet'
  const { width, height } = view.lens
  const point = project(view, direction)
  if (point && point.x >= 0 && point.x <= width && point.y >= 0 && point.y <= height) return null
  return Math.atan2(-dot(direction, view.up), dot(direction, view.right))
}

/**
 * The degrees to add to the view's bearing so that the drawing follows a drag along the horizon,
 * however the phone is rolled. Heights come from gravity, and need no correcting.
 */
export function turnForDrag({ lens, right, up, forward }, { changeX, changeY }) {
  'worklet'
  const clockwise = [forward[1], -forward[0], 0]
  const draggedPx = changeX * dot(right, clockwise) - changeY * dot(up, clockwise)
  const levelness = Math.max(dot(clockwise, clockwise), LEAST_LEVELNESS)
  return -draggedPx / (lens.focalPx * levelness) / RADIANS_PER_DEGREE
}
