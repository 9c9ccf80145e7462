import { execFileSync } from 'node:child_process'

import { chromium } from 'playwright-core'

/** Takes Chromium from the CHROMIUM variable, or else from PATH. */
export function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM ?? execFileSync('which', ['chromium']).toString().trim(),
    args: ['--enable-unsafe-swiftshader', '--use-fake-device-for-media-stream', '--disable-quic'],
  })
}
