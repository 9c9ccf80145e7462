import * as v from 'valibot'

import { createHttp, okOrMissing } from './http'
import { boxText } from '../utils/map/buildings'

// Checking each of some 100,000 corners would hold a phone up for a second.
const Rings = v.custom(Array.isArray)

const Buildings = v.object({
  features: v.array(
    v.object({
      type: v.literal('Feature'),
      id: v.optional(v.number()),
      geometry: v.object({ type: v.picklist(['Polygon', 'MultiPolygon']), coordinates: Rings }),
      properties: v.object({ heightM: v.nullable(v.pipe(v.number(), v.gtValue(0))) }),
    })
  ),
})

/** The backend's streets. A call rejects if the backend is down, slow or talking nonsense. */
export function createStreets(baseUrl) {
  const http = createHttp(baseUrl)

  return {
    /** The bytes of the vector tile 'z/x/y', or null where the backend has none. */
    async tile(path) {
      const reply = await http.get(`/tiles/${path}`, {
        responseType: 'arraybuffer',
        validateStatus: okOrMissing,
      })
      return reply.status === 404 ? null : new Uint8Array(reply.data)
    },

    /** The GeoJSON features in a box of `[west, south, east, north]`. */
    async buildings(box, signal) {
      const { data } = await http.get('/buildings', { params: { bbox: boxText(box) }, signal })
      return v.parse(Buildings, data).features
    },
  }
}
