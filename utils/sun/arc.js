// The arc plots the height of the sun's upper edge against the time of day. The ridge under it is
// the skyline at the sun's bearing at each moment, so the two meet at the visible sunrise and sunset.

import { mix } from '../numbers.js'
import { sunPosition, UPPER_EDGE_DEG } from './position.js'
import { skylineAt } from './visibleTimes.js'
import { clockDay } from '../time/zones.js'

// A winter sun that peaks lower than this is drawn low, not stretched to fill the chart.
const SMALLEST_SCALE_DEG = 20

function heightsAt({ place, horizon }, instant) {
  const { azimuth, elevation } = sunPosition(place, instant)
  return {
    sun: elevation + UPPER_EDGE_DEG,
    ridge: horizon ? Math.max(skylineAt(horizon, azimuth), 0) : 0,
  }
}

/**
 * A clock day's `sun` and `ridge` heights at `steps + 1` evenly spaced moments. Level is 0, the top
 * of the chart is 1 and its bottom is −1. `ridge` is empty where no horizon is known.
 */
export function sunArc(site, date, steps) {
  const { from, until } = clockDay(date, site.place.timezone)
  const samples = Array.from({ length: steps + 1 }, (_, step) =>
    heightsAt(site, mix(from, until, step / steps))
  )
  const top = Math.max(SMALLEST_SCALE_DEG, ...samples.map(({ sun, ridge }) => Math.max(sun, ridge)))
  const depth = Math.max(SMALLEST_SCALE_DEG, ...samples.map(({ sun }) => -sun))
  const scaled = (degrees) => degrees / (degrees >= 0 ? top : depth)

  return {
    sun: samples.map(({ sun }) => scaled(sun)),
    ridge: site.horizon ? samples.map(({ ridge }) => scaled(ridge)) : [],
    heightAt: (instant) => scaled(heightsAt(site, instant).sun),
  }
}
