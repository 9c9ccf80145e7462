import { hasStreetsAt } from './streetTiles'

// The bundled world still shows towns and a coast here.
const REGION_ZOOM = 9
const STREET_ZOOM = 15
// A few blocks, tilted enough to show their walls.
const BLOCK_VIEW = { zoom: 16.4, pitch: 42, bearing: 0 }
const FIT_MS = 200

const isInView = (map, position) =>
  map.getZoom() >= REGION_ZOOM && map.getBounds().contains(position)

/** Glides to a place in view. Any other opens on its region, then on its streets if it has any. */
export async function focusOnPlace(map, scene) {
  const view = { center: scene.focus, padding: scene.insets }
  if (isInView(map, scene.focus)) {
    map.easeTo(view)
    return
  }

  const centre = map.jumpTo({ ...view, zoom: REGION_ZOOM }).getCenter()
  const hasStreets = await hasStreetsAt(centre)
  const hasMovedSince = map.getZoom() !== REGION_ZOOM || map.getCenter().distanceTo(centre) > 1
  if (hasStreets && !hasMovedSince) map.jumpTo({ zoom: STREET_ZOOM, padding: scene.insets })
}

export function focusOnBlock(map, { focus, insets }) {
  map.easeTo({ center: focus, padding: insets, ...BLOCK_VIEW, animate: isInView(map, focus) })
}

/** Keeps the middle of the map between the app's controls as they grow and shrink. */
export async function fitBetweenControls(map, scene) {
  if (map.isMoving()) await map.once('moveend')
  map.easeTo({ padding: scene.insets, duration: FIT_MS })
}
