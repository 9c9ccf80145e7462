import * as v from 'valibot'

import { createHttp, okOrMissing } from './http'
import { roughPosition } from '../utils/places/geometry'

const between = (lowest, highest) => v.pipe(v.number(), v.minValue(lowest), v.maxValue(highest))
const Percent = v.nullable(between(0, 100))
const Instant = v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse))

const Forecast = v.object({
  fetchedAt: Instant,
  hours: v.array(
    v.object({
      time: Instant,
      lowCloud: Percent,
      midCloud: Percent,
      highCloud: Percent,
      visibilityM: v.nullable(between(0, Infinity)),
      humidity: Percent,
    })
  ),
})

const Horizon = v.object({
  elevationM: v.number(),
  elevationsDeg: v.pipe(v.array(between(-90, 90)), v.length(360)),
})

const Places = v.array(
  v.object({
    name: v.string(),
    region: v.nullable(v.string()),
    country: v.nullable(v.string()),
    lat: between(-90, 90),
    lon: between(-180, 180),
    timezone: v.string(),
    kind: v.optional(v.string()),
  })
)

const Credits = v.array(
  v.object({
    subject: v.string(),
    name: v.string(),
    licence: v.string(),
    url: v.pipe(v.string(), v.startsWith('https://')),
  })
)

/** The backend's open data. A call rejects if the backend is down, slow or talking nonsense. */
export function createApi(baseUrl) {
  const http = createHttp(baseUrl)

  async function get(path, schema, config) {
    const { data } = await http.get(path, config)
    return v.parse(schema, data)
  }

  return {
    forecast(place, date, days) {
      return get('/forecast', Forecast, { params: { ...roughPosition(place), date, days } })
    },

    /** Null where the backend has no terrain. */
    async horizon({ lat, lon }) {
      const reply = await http.get('/horizon', {
        params: { lat, lon },
        validateStatus: okOrMissing,
      })
      return reply.status === 404 ? null : v.parse(Horizon, reply.data)
    },

    search(text, signal) {
      return get('/geocode', Places, { params: { q: text }, signal })
    },

    async nearestTown(position) {
      const [town] = await get('/geocode', Places, { params: roughPosition(position) })
      return town ?? null
    },

    credits() {
      return get('/credits', Credits)
    },
  }
}
