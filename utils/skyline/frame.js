// A frame is a window on the sky, with bearings from left to right and elevation upward. Its
// `pointOf({ azimuth, elevation })` gives a direction's place in it, in pixels.

import { sunEdgeAt } from './track.js'
import { turnBetween } from '../map/bearings.js'
import { skylineAt } from '../sun/visibleTimes.js'

// About what a 50 mm lens takes in.
const NARROWEST_SPAN_DEG = 40
// What must be seen takes up at most this share of the width.
const SUBJECT_SHARE = 0.6
// Clear sky over the highest thing, and ground under the lowest, as shares of the height.
const HEADROOM_SHARE = 0.2
const FOOTROOM_SHARE = 0.2

/** The skyline at each whole bearing across a span. With no horizon known, it is level. */
function ridgeAcross(horizon, left, spanDeg) {
  return Array.from({ length: Math.ceil(spanDeg) + 2 }, (_, step) => {
    const azimuth = (Math.floor(left) + step + 720) % 360
    const elevation = horizon ? skylineAt(horizon, azimuth) : 0
    return { azimuth, elevation, fromLeftDeg: Math.floor(left) + step - left }
  })
}

function createFrame({ horizon, subjects, centre, spanDeg, mostStretch }, { width, height }) {
  const ridge = ridgeAcross(horizon, centre - spanDeg / 2, spanDeg)
  const elevations = [...ridge, ...subjects].map(({ elevation }) => elevation)
  const [lowest, highest] = [Math.min(0, ...elevations), Math.max(0, ...elevations)]

  const acrossPx = width / spanDeg
  const roomPx = height * (1 - HEADROOM_SHARE - FOOTROOM_SHARE)
  const upPx = Math.min(acrossPx * mostStretch, roomPx / (highest - lowest))
  const yOf = (elevation) => height * (1 - FOOTROOM_SHARE) - (elevation - lowest) * upPx

  return {
    width,
    height,
    degreePx: { across: acrossPx, up: upPx },
    ridge: ridge.map(({ azimuth, elevation, fromLeftDeg }) => ({
      azimuth,
      x: fromLeftDeg * acrossPx,
      y: yOf(elevation),
    })),
    yOf,
    pointOf: ({ azimuth, elevation }) => ({
      x: width / 2 + turnBetween(centre, azimuth) * acrossPx,
      y: yOf(elevation),
    }),
  }
}

/** Holds the sun at a meeting and at its official time, to true scale if the hills fit. */
export function meetingFrame({ place, horizon }, { at, official }, size) {
  const subjects = [sunEdgeAt(place, at), sunEdgeAt(place, official.at ?? at)]
  const apartDeg = turnBetween(subjects[0].azimuth, subjects[1].azimuth)
  const centre = subjects[0].azimuth + apartDeg / 2
  const spanDeg = Math.max(Math.abs(apartDeg) / SUBJECT_SHARE, NARROWEST_SPAN_DEG)
  return createFrame({ horizon, subjects, centre, spanDeg, mostStretch: 1 }, size)
}

/** The whole circle and a day's `track`, facing the noon sun. Heights are stretched to be seen. */
export function fullFrame(horizon, track, size) {
  const centre = track[Math.floor(track.length / 2)].azimuth
  const subjects = track.filter(({ elevation }) => elevation > 0)
  return createFrame({ horizon, subjects, centre, spanDeg: 360, mostStretch: 3 }, size)
}
