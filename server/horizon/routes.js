import { createHorizonCache } from './cache.js'
import { HttpError } from '../errors.js'
import { errorReply, latitude, longitude, object } from '../schemas.js'

const schema = {
  summary: 'The height of the skyline all round a position',
  querystring: object({ lat: latitude, lon: longitude }),
  response: {
    200: {
      description: 'The horizon that the ground from 1 to 20 km away makes',
      ...object({
        elevationM: { type: 'number', description: 'Of the position, above sea level' },
        elevationsDeg: {
          type: 'array',
          description: 'Degrees above level at each whole bearing, clockwise from north',
          items: { type: 'number' },
          minItems: 360,
          maxItems: 360,
        },
      }),
    },
    404: errorReply('There is no terrain here'),
  },
}

export default async function horizonRoutes(app, { db, terrain, now }) {
  const horizons = terrain && createHorizonCache({ db, terrain, now })

  app.get('/horizon', { schema }, async ({ query }) => {
    const horizon = await horizons?.at(query)
    if (!horizon) throw new HttpError(404, 'There is no terrain data here.')
    return horizon
  })
}
