import { spawn } from 'node:child_process'
import { cpSync, mkdtempSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { createInterface } from 'node:readline'

import { ROOT, run, scratchFolder } from './tools.mjs'
import { glanceFiles } from '../../fixtures/glances.js'
import { GREAT_80, steadyForecast } from '../../fixtures/skies.js'

const root = scratchFolder()
let runner
let printedLines

export const seconds = (isoTime) => Date.parse(isoTime) / 1000

export const emptyFolder = () => mkdtempSync(path.join(root, 'glance-'))

/** Compiles targets/core together with ../swiftRunner, and leaves it waiting for lines. */
export function startRunner() {
  cpSync(path.join(ROOT, 'test/native/swiftRunner'), root, { recursive: true })
  cpSync(path.join(ROOT, 'targets/core'), path.join(root, 'Sources'), { recursive: true })
  run('swift', ['build', '--package-path', root, '-Xswiftc', '-warnings-as-errors'])

  runner = spawn('swift', ['run', '--skip-build', '--package-path', root], {
    stdio: ['pipe', 'pipe', 'inherit'],
  })
  printedLines = createInterface({ input: runner.stdout })[Symbol.asyncIterator]()
}

export function stopRunner() {
  runner?.stdin.end()
}

/** Sends whole lines to the runner, and returns the one that it prints for each. */
export async function runLines(input) {
  runner.stdin.write(input)
  const count = input.split('\n').length - 1
  const replies = []
  while (replies.length < count) {
    const { value, done } = await printedLines.next()
    if (done) throw new Error('The Swift runner crashed.')
    replies.push(value)
  }
  return replies.join('\n')
}

/** Asks the core one of the questions in Questions.swift, at an ISO time. */
export async function ask(name, { at, live = [], countedStarts = [], ...rest }) {
  const question = { name, now: seconds(at), live, countedStarts, ...rest }
  return JSON.parse(await runLines(`${JSON.stringify(question)}\n`))
}

/** Has the JavaScript write a glance of these places, and returns its folder. */
export async function glanceFolder(places, { at, sky = GREAT_80, ...inputs }) {
  const now = Date.parse(at)
  const sites = places.map((place) => ({
    place,
    forecast: steadyForecast(place, sky, now),
    horizon: null,
  }))
  const folder = emptyFolder()
  const files = await glanceFiles({ sites, now, ...inputs })
  files.forEach((text, file) => writeFileSync(path.join(folder, file), text))
  return folder
}
