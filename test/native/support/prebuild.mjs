import { cpSync, symlinkSync } from 'node:fs'
import path from 'node:path'

import { projectFiles, ROOT, run, scratchFolder } from './tools.mjs'

/** Generates the 'ios' or 'android' project in a copy of this one, and returns the copy's root. */
export function prebuild(platform) {
  const copy = scratchFolder()
  for (const file of projectFiles())
    cpSync(path.join(ROOT, file), path.join(copy, file), {
      verbatimSymlinks: true,
      recursive: true,
    })
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'))

  run('npx', ['expo', 'prebuild', '--no-install', '--platform', platform], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
  return copy
}
