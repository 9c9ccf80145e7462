// `npm run dev`: the database, the API and Expo. Ctrl-C stops them all.

import { once } from 'node:events'

import { startExpo } from './expo.mjs'
import { startDevApi } from './server/api.mjs'
import { DATABASE_NAME, DATABASE_URL, prepareSampleDatabase } from './server/database.mjs'

const API_PORT = Number(process.env.PORT ?? 4000)
const EXPO_PORT = 8081

async function start() {
  await prepareSampleDatabase(DATABASE_NAME)
  // A phone on the same network must be able to reach it.
  const api = await startDevApi({ databaseUrl: DATABASE_URL, host: '0.0.0.0', port: API_PORT })
  console.log(
    `API on http://localhost:${API_PORT}, browser preview on http://localhost:${EXPO_PORT}`
  )

  const expo = await startExpo({
    port: EXPO_PORT,
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_DEV_API_PORT: API_PORT,
      EXPO_PUBLIC_DEV_WEATHER: process.env.WEATHER_URL ? 'real' : 'sample',
    },
  })
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal))

  const [exitCode] = await once(expo, 'exit')
  await api.close()
  return exitCode
}

try {
  process.exit(await start())
} catch (error) {
  console.error(error.message)
  process.exit(1)
}
