// Checks a compiled core against the reference reader, on glances that the JavaScript wrote.
//
// A runner reads lines of tab-separated fields from its input:
//   folder, place id (empty for the default), now, needs premium (0 or 1), question
// and prints one line for each, with an empty field for whatever is missing:
//   state, notice title, frame from, frame target, frame summary, sky score, day from,
//   sun x, sun y, countdown start, answer
// Numbers may be spelled in any way that JavaScript's Number reads.

import assert from 'node:assert/strict'
import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'

import { CASES } from './glanceCases.mjs'
import { scratchFolder } from './tools.mjs'
import { answerAt, countdownAt, openGlance, sunOnArc, viewAt } from '../../../utils/glance/read.js'
import { ANSWERS } from '../../../utils/voice/answers.js'

const QUESTIONS = [...Object.keys(ANSWERS), 'bestSpot']
// Not a whole number of minutes, so that the instants fall on every part of one.
const STEP_S = 9973
const SWEEP_S = 34 * 24 * 3600

// A sweep from before the glance until after it, and both sides of the first days' boundaries.
function instantsFor({ index, place }, builtAt) {
  const sweep = Array.from(
    { length: SWEEP_S / STEP_S },
    (_, step) => builtAt + (step - 10) * STEP_S
  )
  const frames = place?.frames ?? []
  const edges = [...frames.slice(0, 40), ...frames.slice(-1)].map(({ until }) => until)
  if (index) edges.push(index.premiumUntil)
  return [...sweep, ...edges.flatMap((edge) => [edge - 1, edge])]
}

function expectedFields(glance, { now, needsPremium, question }) {
  const { state, notice, frame, day } = viewAt(glance, now, { needsPremium })
  const sun = day && sunOnArc(day, now)
  return [
    state,
    notice?.title,
    frame?.from,
    frame?.target,
    frame?.summary,
    frame?.sky?.score,
    day?.from,
    sun?.x,
    sun?.y,
    countdownAt(glance, now)?.start,
    answerAt(glance, question, now),
  ]
}

function agrees(printed, expected) {
  if (typeof expected !== 'number') return printed === (expected ?? '')
  return printed !== '' && Math.abs(Number(printed) - expected) < 1e-6
}

/** Declares a test for each case. `runLines(input)` runs the runner and returns what it printed. */
export function testParity(runLines) {
  const root = scratchFolder()

  CASES.forEach(({ name, at, placeId = '', build }, number) => {
    test(`agrees with the JavaScript ${name}`, async (context) => {
      const files = await build(Date.parse(at))
      const folder = path.join(root, String(number))
      mkdirSync(folder)
      files.forEach((text, file) => writeFileSync(path.join(folder, file), text))

      const glance = await openGlance((file) => files.get(file) ?? null, placeId)
      const instants = instantsFor(glance, Date.parse(at) / 1000)
      const asks = instants.flatMap((now) =>
        QUESTIONS.map((question, turn) => ({ now, question, needsPremium: turn % 2 }))
      )
      const input = asks.map(
        (ask) => `${[folder, placeId, ask.now, ask.needsPremium, ask.question].join('\t')}\n`
      )
      const lines = (await runLines(input.join(''))).split('\n')

      asks.forEach((ask, line) => {
        const printed = lines[line].split('\t')
        const expected = expectedFields(glance, ask)
        const isSame = expected.every((field, column) => agrees(printed[column], field))
        if (!isSame)
          assert.deepEqual(printed, expected, `Asked ${input[line]}got ${printed}\nnot ${expected}`)
      })
      context.diagnostic(`${instants.length} instants`)
    })
  })
}
