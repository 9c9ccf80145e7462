import { MINUTE_MS } from '../time/units.js'
import { wallClock } from '../time/zones.js'

const TIME_STEPS_MIN = [30, 60, 120, 180]
// Each divides 45°, so that the compass points are always among the marks.
const BEARING_STEPS_DEG = [5, 15, 45, 90]
const ELEVATION_STEPS_DEG = [5, 10, 20, 30]
// Marks nearer to each other, or to an edge, than these would have their labels clash or cut.
const MARK_GAP_PX = 38
const EDGE_PX = 24
// From a mark to the middle of its label, which is wider than it is tall.
const LABEL_REACH_PX = { across: 38, up: 16 }
// Every zone's offset is a multiple of this, so no other moment can be a round time on its clock.
const QUARTER_HOUR_MS = 15 * MINUTE_MS

const pixelsBetween = (from, to) => Math.hypot(to.x - from.x, to.y - from.y)

function roomyStep(steps, unitPx) {
  return steps.find((step) => step * unitPx >= MARK_GAP_PX) ?? steps.at(-1)
}

function isInside({ width, height }, { x, y }) {
  return x >= EDGE_PX && x <= width - EDGE_PX && y >= EDGE_PX && y <= height - EDGE_PX
}

/** A track as `{ at, x, y }` points in a frame. */
export function plotTrack(frame, track) {
  return track.map((sun) => ({ at: sun.at, ...frame.pointOf(sun) }))
}

/** An SVG path. It lifts the pen where a line leaves one side of the sky to come in at the other. */
export function pathThrough(frame, points) {
  const quarterTurnPx = 90 * frame.degreePx.across
  return points
    .map(({ x, y }, index) => {
      const isJoined = index > 0 && Math.abs(x - points[index - 1].x) <= quarterTurnPx
      return `${isJoined ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`
    })
    .join('')
}

export function landPath(frame) {
  return `${pathThrough(frame, frame.ridge)}V${frame.height}H${frame.ridge[0].x.toFixed(1)}Z`
}

/** The moment at which the sun, within the frame, is nearest a finger. */
export function momentNear(frame, points, finger) {
  const nearer = (a, b) => (pixelsBetween(b, finger) < pixelsBetween(a, finger) ? b : a)
  return points.filter((point) => isInside(frame, point)).reduce(nearer).at
}

/** Beside a point, square to the path and on its upper side. */
function labelSpot(point, neighbour) {
  const slope = Math.atan((neighbour.y - point.y) / (neighbour.x - point.x))
  return {
    x: point.x + LABEL_REACH_PX.across * Math.sin(slope),
    y: point.y - LABEL_REACH_PX.up * Math.cos(slope),
  }
}

/**
 * The points at round times of the clock, each with a spot for its `label`, while the sun is above
 * level and clear of the points that are `taken`.
 */
export function timeMarks(frame, points, { timezone, taken }) {
  const shown = points.filter((point) => isInside(frame, point) && point.y < frame.yOf(0))
  if (shown.length < 2) return []

  const minutePx = Math.min(...shown.slice(1).map((point, i) => pixelsBetween(shown[i], point)))
  const stepMin = roomyStep(TIME_STEPS_MIN, minutePx)
  function isRound({ at }) {
    const { hour, minute } = wallClock(at, timezone)
    return (hour * 60 + minute) % stepMin === 0
  }

  return shown
    .filter((point) => point.at % QUARTER_HOUR_MS === 0 && isRound(point))
    .filter((point) => taken.every((other) => pixelsBetween(point, other) > MARK_GAP_PX))
    .map((point) => ({ ...point, label: labelSpot(point, points.at(points.indexOf(point) - 2)) }))
    .filter(({ label }) => isInside(frame, label))
}

/** `{ azimuth, x }` for each bearing that gets a label. */
export function bearingMarks({ ridge, degreePx, width }) {
  const stepDeg = roomyStep(BEARING_STEPS_DEG, degreePx.across)
  return ridge.filter(
    ({ azimuth, x }) => azimuth % stepDeg === 0 && x >= EDGE_PX && x <= width - EDGE_PX
  )
}

/** `{ elevation, y }` for each height above level that gets a line. */
export function elevationMarks({ degreePx, yOf }) {
  const stepDeg = roomyStep(ELEVATION_STEPS_DEG, degreePx.up)
  const marks = []
  for (let elevation = stepDeg; elevation < 90; elevation += stepDeg) {
    marks.push({ elevation, y: yOf(elevation) })
  }
  return marks.filter(({ y }) => y >= MARK_GAP_PX)
}

/** Where the labels of heights go: at the side where the sun's path is lower, or absent. */
export function clearSideX(frame, points) {
  const higher = (a, b) => (b.y < a.y ? b : a)
  const top = points.filter((point) => isInside(frame, point)).reduce(higher)
  return top.x < frame.width / 2 ? frame.width - EDGE_PX : EDGE_PX
}
