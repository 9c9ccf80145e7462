import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'

import { startExpo } from '../../../dev/expo.mjs'

// Not 8081, so that `npm run dev` can run beside the tests.
const PORT = 8089

const answers = (url) =>
  fetch(`${url}/status`).then(
    (reply) => reply.ok,
    () => false
  )

/** The browser preview: the one at PREVIEW_URL if that is set, or else a new one. */
export async function startPreview() {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: async () => {} }

  const url = `http://localhost:${PORT}`
  const env = { CI: '1', EXPO_UNSTABLE_HEADLESS: '1' }
  const expo = await startExpo({ port: PORT, env, stdio: ['ignore', 'ignore', 'inherit'] })
  const exited = once(expo, 'exit')

  while (!(await answers(url))) {
    if (expo.exitCode !== null) throw new Error('Expo stopped before it could serve the preview')
    await sleep(250)
  }

  async function close() {
    expo.kill()
    await exited
  }
  return { url, close }
}
