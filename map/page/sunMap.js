// The Map tab: a dark map with north up, the sun's lines and the user's Spots.

import { LngLat } from 'maplibre-gl'

import { tellApp } from './bridge'
import { fitBetweenControls, focusOnPlace } from './camera'
import { moveDial } from './dial'
import { collectionOf, emptySource, pointFeature } from './geoJson'
import { onSingleTap, positionOf } from './gestures'
import { footprintLayer, groundLayers } from './groundLayers'
import { placeNameLayers, roadNameLayer, TITLE_FONT } from './labelLayers'
import { drawLandmark, drawSunLines, SUN_LINE_LAYERS } from './sunLines'
import { colors } from '../../components/theme'

// A town at dusk, quiet enough for the sun's lines to stand out.
const PALETTE = {
  water: '#0b1130',
  land: '#25222f',
  green: '#1f3130',
  sand: '#3a3231',
  building: '#332f41',
  path: '#393547',
  road: '#454055',
  mainRoad: '#625a77',
  label: colors.muted,
  town: colors.soft,
  sight: '#a7c7b7',
  halo: '#1a1822',
}

const SPOT_LAYERS = [
  {
    id: 'spots',
    type: 'circle',
    source: 'spots',
    paint: {
      'circle-radius': 5.5,
      'circle-color': colors.action,
      'circle-stroke-width': 9,
      'circle-stroke-color': colors.action,
      'circle-stroke-opacity': 0.16,
    },
  },
  {
    id: 'spot-names',
    type: 'symbol',
    source: 'spots',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': TITLE_FONT,
      'text-size': 13,
      'text-anchor': 'top',
      'text-offset': [0, 1],
    },
    paint: { 'text-color': colors.action, 'text-halo-color': PALETTE.halo, 'text-halo-width': 1.5 },
  },
]

/** A tap on a Spot or a name means that very thing. Anywhere else, it means the ground there. */
function landmarkAt(map, { point, lngLat }) {
  const layers = ['spots', 'spot-names', 'sights', 'towns']
  const [named] = map.queryRenderedFeatures(point, { layers })
  if (!named) return positionOf(lngLat)
  if (named.source === 'spots') return named.properties
  return { ...positionOf(LngLat.convert(named.geometry.coordinates)), name: named.properties.name }
}

function drawSpots(map, { spots }) {
  map.getSource('spots').setData(collectionOf(spots.map((spot) => pointFeature(spot, spot))))
}

export const sunMap = {
  sources: { lines: emptySource(), landmark: emptySource(), spots: emptySource() },
  layers: [
    ...groundLayers(PALETTE),
    footprintLayer(PALETTE.building),
    roadNameLayer(PALETTE),
    ...SUN_LINE_LAYERS,
    ...placeNameLayers(PALETTE),
    ...SPOT_LAYERS,
  ],
  stateOf: ({ language }) => ({ language }),
  painters: {
    focus: [focusOnPlace, moveDial, drawLandmark],
    insets: [fitBetweenControls],
    sunLines: [drawSunLines],
    landmark: [drawLandmark],
    spots: [drawSpots],
  },

  start(map) {
    map.setMaxPitch(0)
    map.dragRotate.disable()
    map.touchZoomRotate.disableRotation()
    onSingleTap(map, (event) => tellApp('tap', landmarkAt(map, event)))
  },
}
