import { isKind, isShape } from './groundLayers'

// With no glyph server, MapLibre draws labels with the page's own fonts.
const BODY_FONT = ['system-ui', 'sans-serif']
export const TITLE_FONT = ['Outfit', ...BODY_FONT]

// What a photographer would stand on or aim at.
const SIGHT_KINDS = [
  'peak',
  'volcano',
  'viewpoint',
  'attraction',
  'landmark',
  'castle',
  'lighthouse',
  'tower',
  'monument',
  'museum',
  'stadium',
  'marina',
  'beach',
  'park',
]

const NAME_IN_LANGUAGE = ['get', ['concat', 'name:', ['global-state', 'language']]]

function label({ id, from: [source, sourceLayer], colour, halo, layout, ...rest }) {
  return {
    id,
    type: 'symbol',
    source,
    'source-layer': sourceLayer,
    layout: {
      'text-field': ['coalesce', NAME_IN_LANGUAGE, ['get', 'name']],
      'text-font': BODY_FONT,
      'text-size': 11,
      'text-max-width': 8,
      'text-padding': 10,
      ...layout,
    },
    paint: { 'text-color': colour, 'text-halo-color': halo, 'text-halo-width': 1.2 },
    ...rest,
  }
}

export function roadNameLayer({ label: colour, halo }) {
  return label({
    id: 'road-names',
    from: ['streets', 'roads'],
    minzoom: 15,
    filter: isKind('highway', 'major_road', 'minor_road'),
    layout: { 'symbol-placement': 'line', 'text-padding': 2 },
    colour,
    halo,
  })
}

export function placeNameLayers({ halo, ...palette }) {
  return [
    label({
      id: 'districts',
      from: ['streets', 'places'],
      minzoom: 12,
      filter: isKind('neighbourhood', 'macrohood'),
      layout: {
        'text-font': TITLE_FONT,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
      },
      colour: palette.label,
      halo,
    }),
    label({
      id: 'sights',
      from: ['streets', 'pois'],
      filter: [
        'all',
        isShape('Point'),
        isKind(...SIGHT_KINDS),
        ['>=', ['zoom'], ['coalesce', ['get', 'min_zoom'], 0]],
      ],
      colour: palette.sight,
      halo,
    }),
    label({
      id: 'towns',
      from: ['world', 'towns'],
      maxzoom: 14,
      filter: ['>=', ['zoom'], ['get', 'firstZoom']],
      layout: {
        'text-font': TITLE_FONT,
        'text-size': ['interpolate', ['linear'], ['get', 'firstZoom'], 5, 15, 9, 11.5],
        // The dot marks the town, and comes and goes with its name.
        'text-field': ['concat', '•\n', ['get', 'name']],
        'text-anchor': 'top',
        'text-offset': [0, -0.6],
        'symbol-sort-key': ['get', 'firstZoom'],
      },
      colour: ['step', ['get', 'firstZoom'], palette.town, 8, palette.label],
      halo,
    }),
  ]
}
