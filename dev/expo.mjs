import { spawn } from 'node:child_process'
import { cp } from 'node:fs/promises'
import { createRequire } from 'node:module'

const { resolve } = createRequire(import.meta.url)

// Rimlight needs no Expo account, so the CLI has nothing to ask of Expo's servers.
const WITHOUT_EXPO_SERVERS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

/** Starts Expo on the dev entry, and returns its process. */
export async function startExpo({ port, env, stdio }) {
  // The preview loads Skia from these two files.
  for (const file of ['canvaskit.js', 'canvaskit.wasm']) {
    await cp(resolve(`canvaskit-wasm/bin/full/${file}`), new URL(`public/${file}`, import.meta.url))
  }

  const command = [resolve('expo/bin/cli'), 'start', '--dev-client', '--port', port]
  return spawn(process.execPath, command, {
    cwd: import.meta.dirname,
    env: { ...WITHOUT_EXPO_SERVERS, ...process.env, ...env },
    stdio,
  })
}
