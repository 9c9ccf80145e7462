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

const withColour = (event) => ({ ...event, colour: LINE_COLORS[event.kind] })

export function drawSunLines(map, { focus, sunLines: { official, visible, sun, arc } }) {
  const line = ({ azimuth, colour }, { isDashed }) =>
    lineFeature(sightLine(focus, azimuth, LINE_LENGTH_M), { colour, isDashed })

  const lines = [
    line({ ...sun, colour: sun.isUp ? LINE_COLORS.sun : colors.muted }, { isDashed: !sun.isUp }),
    ...official.map((event) => line(withColour(event), { isDashed: false })),
    ...visible.map((event) => line(withColour(event), { isDashed: true })),
  ]

  map.getSource('lines').setData(collectionOf(lines))
  drawDialArc(arc)
  drawDialSun(sun)
  drawDialLabels(official.map(withColour))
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
