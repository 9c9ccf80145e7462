// Compiles the Kotlin core with Runner.kt, once for all the tests that import this.

import assert from 'node:assert/strict'
import { existsSync, mkdtempSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import { openGlance } from '../../../utils/glance/read.js'
import { glanceFiles } from '../../fixtures/glances.js'
import { WESTERN_RIDGE } from '../../fixtures/horizons.js'
import { HIDDEN_68, steadyForecast } from '../../fixtures/skies.js'
import { run, scratchFolder } from '../support/tools.mjs'

const { GSON_JAR = '/usr/share/java/gson.jar' } = process.env
export const CORE = 'modules/glance-android/core/src'
const SOURCES = [CORE, 'test/native/kotlin/Runner.kt']
// The version that React Native builds with.
const KOTLIN_VERSION = [
  '-language-version',
  '2.1',
  '-api-version',
  '2.1',
  '-Xsuppress-version-warnings',
]

export const BUILT_AT = Date.parse('2027-09-23T08:00Z') / 1000

const scratch = scratchFolder()
export const CLASSES = path.join(scratch, 'classes')

assert.ok(existsSync(GSON_JAR), `The Kotlin core needs Gson. Set GSON_JAR: it is not ${GSON_JAR}.`)
run('kotlinc', [...SOURCES, ...KOTLIN_VERSION, '-Werror', '-classpath', GSON_JAR, '-d', CLASSES])

export function runLines(command, input) {
  const classpath = [CLASSES, GSON_JAR].join(path.delimiter)
  return run('kotlin', ['-classpath', classpath, 'RunnerKt', command], { input })
}

/** Runs one of Runner.kt's commands on each list of fields, and returns the results. */
export function callEach(command, calls) {
  const output = runLines(command, calls.map((fields) => `${fields.join('\t')}\n`).join(''))
  const lines = output.trimEnd().split('\n')
  return lines.map((line) => JSON.parse(line))
}

export const call = (command, ...fields) => callEach(command, [fields])[0]

export const emptyFolder = () => mkdtempSync(path.join(scratch, 'glance-'))

/** Writes a real glance, and returns its `folder` with what the reference reader finds there. */
export async function writtenGlance(places, inputs) {
  const now = BUILT_AT * 1000
  const sites = places.map((place) => ({
    place,
    forecast: steadyForecast(place, HIDDEN_68, now),
    horizon: WESTERN_RIDGE,
  }))
  const files = await glanceFiles({ sites, now, ...inputs })
  const folder = emptyFolder()
  for (const [file, text] of files) writeFileSync(path.join(folder, file), text)
  return { folder, ...(await openGlance((file) => files.get(file))) }
}
