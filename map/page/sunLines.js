// The lines that run out from the pin: to sunrise, to sunset, to the sun and to a landmark.

import { drawDialArc, drawDialLabels, drawDialSun, showDialLabels } from './dial'
import { collectionOf, lineFeature, pointFeature } from './geoJson'
import { isShape } from './groundLayers'
import { LINE_COLORS } from '../../components/map/lineColors'
import { colors } from '../../components/theme'
import { bearingTo, sightLine } from '../../utils/map/bearings'
import { distanceM } from '../../utils/places/geometry'

// Further than anyone has seen from one mountain to another.
const LINE_LENGTH_M = 500000

const lineLayer = (id, source, filter, paint) => ({
  id,
  type: 'line',
  source,
  filter,
  paint: { 'line-color': ['get', 'colour'], ...paint },
})

const IS_DASHED = ['get', 'isDashed']
const DASHED = { 'line-width': 1.5, 'line-dasharray': [3, 3] }
const GLOWING = { 'line-width': 16, 'line-blur': 14, 'line-opacity': 0.5 }

export const SUN_LINE_LAYERS = [
  lineLayer('line-glow', 'lines', ['!', IS_DASHED], GLOWING),
  lineLayer('solid-lines', 'lines', ['!', IS_DASHED], { 'line-width': 2.5 }),
  lineLayer('dashed-lines', 'lines', IS_DASHED, DASHED),
  lineLayer('landmark-line', 'landmark', isShape('LineString'), DASHED),
  {
    id: 'landmark',
    type: 'circle',
    source: 'landmark',
    filter: isShape('Point'),
    paint: {
      'circle-radius': 10,
      'circle-color': colors.frost,
      'circle-stroke-width': 2,
      'circle-stroke-color': colors.ink,
    },
  },
]

export function drawSunLines(map, { focus, sunLines: { events, sun, arc } }) {
  const line = (azimuth, properties) =>
    lineFeature(sightLine(focus, azimuth, LINE_LENGTH_M), properties)

  const sunColour = sun.isUp ? LINE_COLORS.sun : colors.muted
  const lines = [
    line(sun.azimuth, { colour: sunColour, isDashed: !sun.isUp }),
    ...events.map(({ kind, azimuth, isOnSkyline }) =>
      line(azimuth, { colour: LINE_COLORS[kind], isDashed: isOnSkyline })
    ),
  ]
  const labels = events.map(({ kind, azimuth, isOnSkyline, text }) => ({
    text,
    azimuth,
    colour: LINE_COLORS[kind],
    className: isOnSkyline ? 'along-line' : 'outside-rim',
  }))

  map.getSource('lines').setData(collectionOf(lines))
  drawDialArc(arc)
  drawDialSun(sun)
  drawDialLabels(labels)
}

function landmarkFeatures(place, landmark) {
  const points = sightLine(place, bearingTo(place, landmark), distanceM(place, landmark))
  return [lineFeature(points, { colour: colors.ink }), pointFeature(landmark, {})]
}

export function drawLandmark(map, { focus, landmark }) {
  map.getSource('landmark').setData(collectionOf(landmark ? landmarkFeatures(focus, landmark) : []))
  // A label would cover a landmark on its line.
  showDialLabels(!landmark)
}
