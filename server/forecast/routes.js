import { gzipSync } from 'node:zlib'

import { MOST_FORECAST_DAYS } from '@rimlight/utils/sky/forecast.js'
import { FIRST_DATE, LAST_DATE } from '@rimlight/utils/time/dates.js'
import { DAY_MS, HOUR_MS } from '@rimlight/utils/time/units.js'
import { LRUCache } from 'lru-cache'

import { cellOf } from './cache.js'
import { errorReply, instant, latitude, listOf, longitude, nullable, object } from '../schemas.js'

// The caller names no zone, so a date runs from its start in UTC+14 to its end in UTC−12.
const EARLIEST_ZONE_MS = 14 * HOUR_MS
const LATEST_ZONE_MS = 12 * HOUR_MS
// At up to 50 KB each.
const BODIES_IN_MEMORY = 1000

const reading = nullable({ type: 'number' })

const schema = {
  summary: 'Hourly cloud, visibility and humidity',
  querystring: object({
    lat: latitude,
    lon: longitude,
    date: { type: 'string', format: 'date', formatMinimum: FIRST_DATE, formatMaximum: LAST_DATE },
    days: { type: 'integer', minimum: 1, maximum: MOST_FORECAST_DAYS, default: 1 },
  }),
  response: {
    200: object({
      fetchedAt: instant,
      hours: listOf(
        object({
          time: instant,
          lowCloud: reading,
          midCloud: reading,
          highCloud: reading,
          visibilityM: reading,
          humidity: reading,
        })
      ),
    }),
    503: errorReply('The weather source is down, and no earlier forecast is held'),
  },
}

function spanOf({ date, days }) {
  const start = Date.parse(date)
  return { from: start - EARLIEST_ZONE_MS, until: start + days * DAY_MS + LATEST_ZONE_MS }
}

function excerpt({ fetchedAt, hours }, { from, until }) {
  return {
    fetchedAt: new Date(fetchedAt),
    hours: hours
      .filter(({ time }) => time >= from && time <= until)
      .map((hour) => ({ ...hour, time: new Date(hour.time) })),
  }
}

export default async function forecastRoutes(app, { forecasts }) {
  // Writing out and zipping 400 hours is most of a request's cost, and a whole town asks for the same.
  const bodies = new LRUCache({ max: BODIES_IN_MEMORY })

  app.get('/forecast', { schema, compress: false }, async ({ query, headers }, reply) => {
    const span = spanOf(query)
    const forecast = await forecasts.covering(query, span)

    const key = `${cellOf(query).key} ${query.date} ${query.days} ${forecast.fetchedAt}`
    if (!bodies.has(key)) {
      const json = Buffer.from(reply.serialize(excerpt(forecast, span)))
      bodies.set(key, { json, gzipped: gzipSync(json) })
    }

    const { json, gzipped } = bodies.get(key)
    reply.type('application/json').header('vary', 'accept-encoding')
    if (!headers['accept-encoding']?.includes('gzip')) return json
    reply.header('content-encoding', 'gzip')
    return gzipped
  })
}
