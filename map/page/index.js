// The page inside the WebView. It only draws: the app sends a scene, and then whichever parts of
// it change. Each kind of map lists its layers, and the painters that draw each part.

import { addProtocol, Map as MapLibre, setWorkerUrl } from 'maplibre-gl'

import { listenToApp, tellApp } from './bridge'
import { reportLongPresses } from './gestures'
import { shadowMap } from './shadowMap'
import { loadStreetTile, receiveTile, retryFailedStreets, STREETS_SOURCE } from './streetTiles'
import { sunMap } from './sunMap'
import { loadWorldTile, WORLD_SOURCE } from './worldTiles'
import { colors } from '../../components/theme'

const KINDS = { sun: sunMap, shadows: shadowMap }
const CSS_COLOURS = ['ground', 'frost', 'ink', 'muted', 'action', 'sunlight']

for (const name of CSS_COLOURS) document.body.style.setProperty(`--${name}`, colors[name])

const worker = new Blob([document.getElementById('worker').text], { type: 'text/javascript' })
// The ending asks MapLibre for a classic worker. A module worker cannot start from file://.
setWorkerUrl(`${URL.createObjectURL(worker)}#.cjs`)
addProtocol('world', loadWorldTile)
addProtocol('streets', loadStreetTile)

// The app shows the credits, clear of its own controls.
const map = new MapLibre({ container: 'map', maxZoom: 19, attributionControl: false })
// For a web inspector, or anything else that drives the page.
window.rimlightMap = map

const scene = {}
let canPaint = false

function paint(changes) {
  const { stateOf, painters } = KINDS[scene.kind]
  for (const [name, value] of Object.entries(stateOf(scene))) {
    map.setGlobalStateProperty(name, value)
  }
  for (const part of Object.keys(painters).filter((name) => name in changes)) {
    painters[part].forEach((painter) => painter(map, scene))
  }
}

function open({ start, sources, layers, light, stateOf }) {
  const defaults = Object.entries(stateOf(scene)).map(([name, value]) => [name, { default: value }])

  start(map)
  // The style loads again after the system has taken the GL context away and given it back.
  map.on('style.load', () => {
    canPaint = true
    paint(scene)
  })
  map.on('webglcontextlost', () => {
    canPaint = false
  })
  map.setStyle({
    version: 8,
    state: Object.fromEntries(defaults),
    sources: { world: WORLD_SOURCE, streets: STREETS_SOURCE, ...sources },
    transition: { duration: 0 },
    layers,
    light,
  })
}

function changeScene(changes) {
  const isFirst = !scene.kind
  Object.assign(scene, changes)
  if (isFirst) open(KINDS[scene.kind])
  else if (canPaint) paint(changes)
}

reportLongPresses(map)
retryFailedStreets(map)
listenToApp({ scene: changeScene, tile: receiveTile })
tellApp('ready')
