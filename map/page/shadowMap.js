// The Shadow Map: buildings raised to their height, lit from the sun's side, over their shadows.

import { tellApp } from './bridge'
import { focusOnBlock } from './camera'
import { DAYLIT_PALETTE, daylightState, LIGHT, NIGHTFALL_LAYER, SHADE } from './daylight'
import { drawDialSun, moveDial } from './dial'
import { collectionOf, emptySource } from './geoJson'
import { groundLayers } from './groundLayers'
import { roadNameLayer } from './labelLayers'
import { ShadowLayer } from './shadowLayer'
import { hasHeight } from '../../utils/map/buildings'

// Any further out or flatter, and the view would hold more buildings than the backend sends at once.
const MIN_ZOOM = 15.5
const MAX_PITCH_DEG = 50

const HAS_HEIGHT = ['to-boolean', ['get', 'heightM']]

const FLAT_BUILDINGS = {
  id: 'flat-buildings',
  type: 'fill',
  source: 'buildings',
  filter: ['!', HAS_HEIGHT],
  paint: {
    'fill-color': `rgba(${SHADE.rgb},0.1)`,
    'fill-outline-color': `rgba(${SHADE.rgb},0.45)`,
  },
}

const RAISED_BUILDINGS = {
  id: 'raised-buildings',
  type: 'fill-extrusion',
  source: 'buildings',
  filter: HAS_HEIGHT,
  paint: {
    'fill-extrusion-color': '#e8e4de',
    'fill-extrusion-height': ['get', 'heightM'],
    'fill-extrusion-vertical-gradient': false,
  },
}

const shadows = new ShadowLayer()

function drawBuildings(map, { buildings }) {
  // A style cannot hold a custom layer, so a new or restored one lacks it.
  if (!map.getLayer(shadows.id)) map.addLayer(shadows, NIGHTFALL_LAYER.id)
  shadows.setBuildings(buildings.filter(hasHeight), map.getCenter())
  map.getSource('buildings').setData(collectionOf(buildings))
}

function drawSun(map, { sun }) {
  shadows.sun = sun
  drawDialSun(sun)
  map.triggerRepaint()
}

export const shadowMap = {
  sources: { buildings: { ...emptySource(), maxzoom: 16 } },
  layers: [
    ...groundLayers(DAYLIT_PALETTE),
    FLAT_BUILDINGS,
    NIGHTFALL_LAYER,
    roadNameLayer(DAYLIT_PALETTE),
    RAISED_BUILDINGS,
  ],
  light: LIGHT,
  stateOf: ({ language, sun }) => ({ language, ...daylightState(sun) }),
  painters: { focus: [focusOnBlock, moveDial], buildings: [drawBuildings], sun: [drawSun] },

  start(map) {
    map.setMinZoom(MIN_ZOOM)
    map.setMaxPitch(MAX_PITCH_DEG)
    map.on('moveend', () => {
      // Until the style has loaded, the map is not yet looking at the place.
      if (map.getSource('buildings')) tellApp('view', map.getBounds().toArray().flat())
    })
  },
}
