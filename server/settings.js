import envSchema from 'env-schema'

const filled = { type: 'string', minLength: 1 }
const address = (schemes) => ({ type: 'string', pattern: `^(${schemes})://` })

const SETTINGS = {
  DATABASE_URL: {
    ...address('postgres|postgresql'),
    description: "PostgreSQL's address, as postgres://user:password@host/database",
  },
  WEATHER_URL: {
    ...address('http|https'),
    description: "your Open-Meteo server's address, as http://host:port",
  },
  SMTP_URL: {
    ...address('smtp|smtps'),
    description: "the mail server's address, as smtps://user:password@host",
  },
  MAIL_FROM: { type: 'string', pattern: '@', description: 'the address that codes are sent from' },
  PHOTO_DIR: { ...filled, description: 'the folder for journal photos' },
  PORT: {
    type: 'integer',
    minimum: 0,
    maximum: 65535,
    default: 4000,
    description: 'a port number',
  },
  HOST: { ...filled, default: '0.0.0.0', description: 'the address to listen on' },
  TRUSTED_PROXIES: { type: 'string' },
  TERRAIN_FILE: { type: 'string' },
  STREETS_FILE: { type: 'string' },
}

const REQUIRED = ['DATABASE_URL', 'WEATHER_URL', 'SMTP_URL', 'MAIL_FROM', 'PHOTO_DIR']

function adviceFor({ params, instancePath }) {
  const name = params.missingProperty ?? instancePath.slice(1)
  return `Set ${name} to ${SETTINGS[name].description}`
}

/** Reads the environment. Its error has a line for each setting that is missing or wrong. */
export function readSettings() {
  try {
    return envSchema({ schema: { type: 'object', properties: SETTINGS, required: REQUIRED } })
  } catch (error) {
    throw new Error(error.errors.map(adviceFor).join('\n'))
  }
}
