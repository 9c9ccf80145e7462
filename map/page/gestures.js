import { tellApp } from './bridge'

// A tap waits this long, in case it is the first half of a double tap to zoom.
const DOUBLE_TAP_MS = 300

export function positionOf(lngLat) {
  const { lat, lng } = lngLat.wrap()
  return { lat, lon: lng }
}

/** MapLibre reports a held finger as a context menu. */
export function reportLongPresses(map) {
  map.on('contextmenu', ({ lngLat }) => tellApp('longPress', positionOf(lngLat)))
}

/** Calls back for a click that is neither part of a zoom nor the end of a long press. */
export function onSingleTap(map, callback) {
  let timer
  let wasHeld = false

  map.getContainer().addEventListener('pointerdown', () => {
    clearTimeout(timer)
    wasHeld = false
  })
  map.on('contextmenu', () => {
    wasHeld = true
  })
  map.on('zoomstart', () => clearTimeout(timer))
  map.on('click', (event) => {
    if (!wasHeld) timer = setTimeout(callback, DOUBLE_TAP_MS, event)
  })
}
