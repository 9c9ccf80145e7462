import { LARGEST_BOX_SIDE_M } from '@rimlight/utils/map/buildingBox.js'

import { readBox } from './box.js'
import { buildingsIn } from './buildings.js'
import { HttpError } from '../errors.js'
import { errorReply, listOf, nullable, object } from '../schemas.js'

const VECTOR_TILE = 'application/vnd.mapbox-vector-tile'
// The deepest zoom that a map asks for.
const HIGHEST_ZOOM = 24
// Streets change only when the operator replaces the archive.
const KEEP_FOR_A_DAY = 'public, max-age=86400'

const tileSchema = {
  summary: 'A tile of street detail, in the Protomaps basemap schema',
  params: object({
    z: { type: 'integer', minimum: 0, maximum: HIGHEST_ZOOM },
    x: { type: 'integer', minimum: 0 },
    y: { type: 'integer', minimum: 0 },
  }),
  response: {
    200: {
      description: 'A vector tile',
      content: { [VECTOR_TILE]: { schema: { type: 'string', format: 'binary' } } },
    },
    404: errorReply('The archive has no such tile'),
  },
}

const building = {
  type: 'object',
  required: ['type', 'geometry', 'properties'],
  properties: {
    type: { type: 'string', enum: ['Feature'] },
    id: { type: 'integer', description: 'Shared by the pieces of a building on a tile’s edge' },
    geometry: object({
      type: { type: 'string', enum: ['Polygon', 'MultiPolygon'] },
      coordinates: listOf({}),
    }),
    properties: object({ heightM: nullable({ type: 'number' }) }),
  },
}

const buildingsSchema = {
  summary: 'The footprints and heights of the buildings in a box',
  querystring: object({
    bbox: {
      type: 'string',
      description: `west,south,east,north in degrees, at most ${LARGEST_BOX_SIDE_M} m a side`,
    },
  }),
  response: {
    200: {
      description: 'GeoJSON, with no features where there is no data',
      ...object({
        type: { type: 'string', enum: ['FeatureCollection'] },
        features: listOf(building),
      }),
    },
    400: errorReply('The box is malformed or too large'),
  },
}

export default async function streetRoutes(app, { streets }) {
  app.get('/tiles/:z/:x/:y', { schema: tileSchema }, async ({ params: { z, x, y } }, reply) => {
    const isOnEarth = x < 2 ** z && y < 2 ** z
    const tile = isOnEarth && (await streets?.tile(z, x, y))
    if (!tile) throw new HttpError(404, 'There is no street data here.')

    return reply.type(VECTOR_TILE).header('cache-control', KEEP_FOR_A_DAY).send(tile)
  })

  app.get('/buildings', { schema: buildingsSchema }, async ({ query }) => {
    const box = readBox(query.bbox)
    return { type: 'FeatureCollection', features: streets ? await buildingsIn(streets, box) : [] }
  })
}
