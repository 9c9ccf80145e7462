import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { text } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'

const ENTRY = fileURLToPath(new URL('../../server/index.js', import.meta.url))

/**
 * Runs the production entry on loopback with only these settings. `ended` gives its `{ exitCode,
 * stderr }`, and `url` is null if it ended without listening.
 */
export async function startProduction(settings) {
  const env = { HOST: '127.0.0.1', PORT: '0', MAIL_FROM: 'rimlight@example.com', ...settings }
  const child = spawn(process.execPath, [ENTRY], { env })

  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr })
  )
  const listening = new Promise((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      const url = line.match(/listening at (http[^"]+)/)?.[1]
      if (url) resolve(url)
    })
  })

  const url = await Promise.race([listening, ended.then(() => null)])
  return { url, ended, stop: () => child.kill('SIGTERM') }
}
