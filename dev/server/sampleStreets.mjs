// Nine real tiles of San Francisco (© OpenStreetMap contributors, ODbL), at zoom 15 only. They come
// in another schema, so each layer is given the name and the kinds that Protomaps would give it.

import { readdirSync, readFileSync } from 'node:fs'

import { VectorTile } from '@mapbox/vector-tile'
import { PbfReader } from 'pbf'
import encodeTile from 'vt-pbf'

import { STREETS_CREDIT } from '../../server/streets/streetsArchive.js'

const FOLDER = new URL('real-world/sanfrancisco/', import.meta.resolve('@mapbox/mvt-fixtures'))
const EXTENT = 4096

const ROADS = {
  primary: { kind: 'major_road', kind_detail: 'primary' },
  secondary: { kind: 'major_road', kind_detail: 'secondary' },
  tertiary: { kind: 'major_road', kind_detail: 'tertiary' },
  link: { kind: 'major_road', kind_detail: 'secondary_link', is_link: true },
  street: { kind: 'minor_road', kind_detail: 'residential' },
  street_limited: { kind: 'minor_road', kind_detail: 'residential' },
  service: { kind: 'minor_road', kind_detail: 'service' },
  pedestrian: { kind: 'path', kind_detail: 'pedestrian' },
  path: { kind: 'path', kind_detail: 'footway' },
  track: { kind: 'path', kind_detail: 'track' },
  minor_rail: { kind: 'rail', kind_detail: 'light_rail' },
}

// For each Protomaps layer, the layers that feed it and a feature's new properties, if it is kept.
const LAYERS = {
  landuse: { landuse: (area) => ({ kind: area.class }) },
  water: { water: () => ({ kind: 'water' }) },
  buildings: { building: ({ height }) => ({ kind: 'building', height }) },
  roads: {
    road: (road) => road.structure !== 'tunnel' && ROADS[road.class],
    road_label: (road) => road.name && { ...ROADS[road.class], name: road.name },
  },
  places: { place_label: ({ name }) => ({ kind: 'neighbourhood', name, min_zoom: 12 }) },
}

// Protomaps draws land over a sea that lies everywhere.
const LAND = {
  type: 3,
  properties: { kind: 'earth' },
  loadGeometry: () => [
    [
      { x: 0, y: 0 },
      { x: EXTENT, y: 0 },
      { x: EXTENT, y: EXTENT },
      { x: 0, y: EXTENT },
      { x: 0, y: 0 },
    ],
  ],
}

function featuresOf(layer, newProperties) {
  return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer.feature(index))
    .map((feature) => ({
      type: feature.type,
      properties: newProperties(feature.properties),
      loadGeometry: () => feature.loadGeometry(),
    }))
    .filter((feature) => feature.properties)
}

function layerOf(name, features) {
  return { name, version: 2, length: features.length, feature: (index) => features[index] }
}

function asProtomaps(bytes) {
  const original = new VectorTile(new PbfReader(bytes)).layers
  const layers = { earth: layerOf('earth', [LAND]) }
  for (const [name, feeds] of Object.entries(LAYERS)) {
    const features = Object.keys(feeds).flatMap((feed) => featuresOf(original[feed], feeds[feed]))
    layers[name] = layerOf(name, features)
  }
  return Buffer.from(encodeTile({ layers }))
}

export function sampleStreets() {
  const files = readdirSync(FOLDER)
  return {
    credit: STREETS_CREDIT,
    async tile(zoom, column, row) {
      const file = `${zoom}-${column}-${row}.mvt`
      return files.includes(file) ? asProtomaps(readFileSync(new URL(file, FOLDER))) : null
    },
  }
}
