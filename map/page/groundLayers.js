// The bundled world, and over it the streets, whose tiles follow the Protomaps basemap schema.

const GREEN_KINDS = [
  'park',
  'garden',
  'forest',
  'wood',
  'scrub',
  'grass',
  'grassland',
  'meadow',
  'cemetery',
  'golf_course',
  'pitch',
]

export const isKind = (...kinds) => ['in', ['get', 'kind'], ['literal', kinds]]
export const isShape = (shape) => ['==', ['geometry-type'], shape]

function area(id, [source, sourceLayer], colour, filter = true) {
  return {
    id,
    type: 'fill',
    source,
    'source-layer': sourceLayer,
    filter: ['all', isShape('Polygon'), filter],
    paint: { 'fill-color': colour },
  }
}

function line(id, [source, sourceLayer], colour, width, filter = true) {
  return {
    id,
    type: 'line',
    source,
    'source-layer': sourceLayer,
    filter: ['all', isShape('LineString'), filter],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colour, 'line-width': width },
  }
}

/** A width in pixels that grows from the scale of a city to that of a street corner. */
function widening(cityPx, cornerPx) {
  return ['interpolate', ['exponential', 1.6], ['zoom'], 11, cityPx, 19, cornerPx]
}

function road(kind, colour, width) {
  const isOnTheSurface = ['all', isKind(kind), ['!=', ['get', 'is_tunnel'], true]]
  return line(kind, ['streets', 'roads'], colour, width, isOnTheSurface)
}

export function groundLayers(palette) {
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': palette.water } },
    area('land', ['world', 'land'], palette.land),
    area('lakes', ['world', 'lakes'], palette.water),
    line('rivers', ['world', 'rivers'], palette.water, 1.5),
    line('borders', ['world', 'borders'], palette.mainRoad, 1),

    area('earth', ['streets', 'earth'], palette.land),
    area('green', ['streets', 'landuse'], palette.green, isKind(...GREEN_KINDS)),
    area('sand', ['streets', 'landuse'], palette.sand, isKind('beach', 'sand')),
    area('water', ['streets', 'water'], palette.water),
    line('streams', ['streets', 'water'], palette.water, widening(0.6, 8)),
    area('piers', ['streets', 'landuse'], palette.land, isKind('pier')),
    road('path', palette.path, widening(0, 5)),
    road('rail', palette.path, widening(0.6, 5)),
    road('minor_road', palette.road, widening(0.3, 24)),
    road('major_road', palette.mainRoad, widening(1, 32)),
    road('highway', palette.mainRoad, widening(1.8, 40)),
  ]
}

export function footprintLayer(colour) {
  return { ...area('footprints', ['streets', 'buildings'], colour), minzoom: 13 }
}
