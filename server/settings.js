import envSchema from 'env-schema'

const schema = {
  type: 'object',
  required: ['DATABASE_URL', 'WEATHER_URL'],
  properties: {
    DATABASE_URL: { type: 'string' },
    WEATHER_URL: { type: 'string' },
    PORT: { type: 'integer', default: 4000 },
    TERRAIN_FILE: { type: 'string' },
    STREETS_FILE: { type: 'string' },
  },
}

export function readSettings() {
  return envSchema({ schema })
}
