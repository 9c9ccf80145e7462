import { MOST_FORECAST_DAYS } from '@rimlight/utils/sky/forecast.js'

import { latitude, longitude, object } from '../schemas.js'

const querystring = object({
  lat: latitude,
  lon: longitude,
  date: { type: 'string', format: 'date' },
  days: { type: 'integer', minimum: 1, maximum: MOST_FORECAST_DAYS, default: 1 },
})

const iso = (instant) => new Date(instant).toISOString()

export default async function forecastRoutes(app, { forecasts }) {
  app.get('/forecast', { schema: { querystring } }, async ({ query }) => {
    const { fetchedAt, hours } = await forecasts.current(query)
    return {
      fetchedAt: iso(fetchedAt),
      hours: hours.map((hour) => ({ ...hour, time: iso(hour.time) })),
    }
  })
}
