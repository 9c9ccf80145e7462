// The Shadow Map: buildings raised to their height, lit from the sun's side, over their shadows.

import { tellApp } from './bridge'
import { fitBetweenControls, focusOnBlock } from './camera'
import { DAYLIT_PALETTE, daylightState, LIGHT, NIGHTFALL_LAYER, SHADE } from './daylight'
import { drawDialSun, moveDial } from './dial'
import { collectionOf, emptySource } from './geoJson'
import { groundLayers } from './groundLayers'
import { roadNameLayer } from './labelLayers'
import { ShadowLayer } from './shadowLayer'
import { colors } from '../../components/theme'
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

// Without heights there are no shadows, and bright ground would claim that all of it is sunlit.
const VEIL = {
  id: 'veil',
  type: 'background',
  paint: {
    'background-color': colors.ridge,
    'background-opacity': ['case', ['global-state', 'hasHeights'], 0, 0.88],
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

function reportView({ target: map }) {
  tellApp('view', map.getBounds().toArray().flat())
}

// No view matters until there is a place. MapLibre keeps a listener once, however often it is added.
function watchView(map) {
  map.on('moveend', reportView)
}

export const shadowMap = {
  sources: { buildings: { ...emptySource(), maxzoom: 16 } },
  layers: [
    ...groundLayers(DAYLIT_PALETTE),
    FLAT_BUILDINGS,
    NIGHTFALL_LAYER,
    roadNameLayer(DAYLIT_PALETTE),
    RAISED_BUILDINGS,
    VEIL,
  ],
  light: LIGHT,
  stateOf: ({ language, buildings, sun }) => ({
    language,
    hasHeights: buildings.some(hasHeight),
    ...daylightState(sun),
  }),
  painters: {
    focus: [watchView, focusOnBlock, moveDial],
    insets: [fitBetweenControls],
    buildings: [drawBuildings],
    sun: [drawSun],
  },

  start(map) {
    map.setMinZoom(MIN_ZOOM)
    map.setMaxPitch(MAX_PITCH_DEG)
  },
}
