import { hasStreetsAt } from './streetTiles'

// The bundled world still shows towns and a coast here.
const REGION_ZOOM = 9
const STREET_ZOOM = 15
// A few blocks, tilted enough to show their walls.
const BLOCK_VIEW = { zoom: 16.4, pitch: 42, bearing: 0 }

const isInView = (map, position) =>
  map.getZoom() >= REGION_ZOOM && map.getBounds().contains(position)

/** Glides to a place in view. Any other opens on its region, then on its streets if it has any. */
export async function focusOnPlace(map, { focus, insets }) {
  if (isInView(map, focus)) {
    map.easeTo({ center: focus, padding: insets })
    return
  }

  map.jumpTo({ center: focus, padding: insets, zoom: REGION_ZOOM })
  const hasStreets = await hasStreetsAt(focus)
  const hasMovedSince = map.getZoom() !== REGION_ZOOM || map.getCenter().lat !== focus.lat
  if (hasStreets && !hasMovedSince) map.jumpTo({ zoom: STREET_ZOOM })
}

export function focusOnBlock(map, { focus, insets }) {
  map.easeTo({ center: focus, padding: insets, ...BLOCK_VIEW, animate: isInView(map, focus) })
}
