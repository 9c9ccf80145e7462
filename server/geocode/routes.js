import { LONGEST_QUERY_CHARACTERS } from '@rimlight/utils/places/query.js'

import { KINDS } from './kinds.js'
import { nearestTown } from './nearestTown.js'
import { searchPlaces } from './search.js'
import { HttpError } from '../errors.js'
import { latitude, listOf, longitude, nullable, object, text } from '../schemas.js'

const schema = {
  summary: 'Places that match `q`, or the town nearest to `lat` and `lon`',
  querystring: {
    type: 'object',
    properties: {
      q: { type: 'string', maxLength: LONGEST_QUERY_CHARACTERS },
      lat: latitude,
      lon: longitude,
    },
  },
  response: {
    200: listOf(
      object({
        name: text,
        region: nullable(text),
        country: nullable(text),
        lat: latitude,
        lon: longitude,
        timezone: text,
        kind: { type: 'string', enum: KINDS },
      })
    ),
  },
}

export default async function geocodeRoutes(app, { db }) {
  app.get('/geocode', { schema }, async ({ query }) => {
    if ('q' in query) return searchPlaces(db, query.q)
    if ('lat' in query && 'lon' in query) return nearestTown(db, query)
    throw new HttpError(400, "querystring must have 'q', or both 'lat' and 'lon'")
  })
}
