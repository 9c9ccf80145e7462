import { spawnSync } from 'node:child_process'
import { existsSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

export const ROOT = path.resolve(import.meta.dirname, '../../..')

/** Runs a tool from PATH and returns what it printed. Throws with its own words if it fails. */
export function run(tool, args, options) {
  const { error, status, stdout, stderr } = spawnSync(tool, args, {
    cwd: ROOT,
    encoding: 'utf8',
    maxBuffer: Infinity,
    ...options,
  })
  if (error?.code === 'ENOENT')
    throw new Error(`The native checks need ${tool} on PATH. See docs/testing.md.`)
  if (status !== 0) throw new Error(`${tool} failed:\n${stdout.slice(-4000)}${stderr}`)
  return stdout
}

/** The project's own files that match these git patterns, relative to its root. */
export function projectFiles(...patterns) {
  const listing = run('git', [
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    ...patterns,
  ])
  return listing.split('\n').filter((file) => file && existsSync(path.join(ROOT, file)))
}

/** A folder that is deleted when the process ends. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'rimlight-'))
  process.on('exit', () => rmSync(folder, { recursive: true }))
  return folder
}
