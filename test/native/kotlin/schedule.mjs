import assert from 'node:assert/strict'
import { test } from 'node:test'

import * as fc from 'fast-check'

import { BUILT_AT, call, callEach, writtenGlance } from './runner.mjs'
import { FREE } from '../../../utils/premium/entitlement.js'
import { asHere, INNSBRUCK } from '../../fixtures/places.js'

const HERE = asHere(INNSBRUCK)
const DAY_S = 86400

test('a widget is next drawn at the end of its frame or its day, whichever is first', async () => {
  const { folder, place } = await writtenGlance([HERE])
  const ends = [...place.frames, ...place.days].map(({ until }) => until)
  const edges = [...new Set(ends)].sort((a, b) => a - b)

  const changes = callEach(
    'nextChange',
    edges.slice(0, -1).map((now) => [folder, now])
  )

  assert.deepEqual(changes, edges.slice(1))
})

test('a widget is drawn again when premium ends', async () => {
  const entitlement = { premium: true, expiresAt: BUILT_AT * 1000 }
  const { folder, index } = await writtenGlance([HERE], { entitlement })

  assert.equal(call('nextChange', folder, index.premiumUntil - 1), index.premiumUntil)
})

test('a locked widget sets no alarm', async () => {
  const { folder } = await writtenGlance([HERE], { entitlement: FREE })

  assert.equal(call('nextChange', folder, BUILT_AT), null)
})

test('an expired widget changes only when premium ends', async () => {
  const { folder, index } = await writtenGlance([HERE])

  assert.equal(call('nextChange', folder, BUILT_AT + 40 * DAY_S), index.premiumUntil)
})

test('inexact alarms end on the boundary, however late each one is', () => {
  const wait = fc.integer({ min: 1, max: DAY_S })
  const lateness = fc.integer({ min: 0, max: 75 }).map((percent) => percent / 100)
  const cases = fc.sample(fc.tuple(wait, lateness), { seed: 1, numRuns: 500 })

  const arrivals = callEach('lateAlarms', cases).map((alarms) => Math.round(alarms.at(-1)))

  assert.deepEqual(
    arrivals,
    cases.map(([target]) => target)
  )
})

test('a boundary a day away takes at most 15 inexact alarms', () => {
  assert.ok(call('lateAlarms', DAY_S, 0).length <= 15)
})
