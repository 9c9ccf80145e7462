import assert from 'node:assert/strict'
import { test } from 'node:test'

import { BUILT_AT, call, writtenGlance } from './runner.mjs'
import { countdownAt } from '../../../utils/glance/read.js'
import { asHere, asSpot, INNSBRUCK, LISBON } from '../../fixtures/places.js'

const HERE = asHere(INNSBRUCK)
const SPOT = asSpot(LISBON)

const byHand = await writtenGlance([HERE])
const automatic = await writtenGlance([HERE, SPOT], { autoCountdown: true })

const evening = countdownAt(byHand, BUILT_AT)
const nextMorning = countdownAt(byHand, evening.until)
const nextEvening = countdownAt(byHand, nextMorning.until)
const started = { placeId: HERE.id, until: evening.until }

function planAt({ folder }, now, { placeId = '', until = '', stoppedAt = 0 } = {}) {
  return call('countdown', folder, now, placeId, until, stoppedAt)
}

test('no countdown shows or is planned until one is started', () => {
  assert.deepEqual(planAt(byHand, evening.autoFrom), { stage: null, nextChange: null })
})

test('a countdown first counts to the start of golden hour', () => {
  assert.deepEqual(planAt(byHand, evening.start - 1, started), {
    stage: { placeId: HERE.id, title: 'Golden hour in', target: evening.start },
    nextChange: evening.start,
  })
})

test('a countdown then counts to its end', () => {
  assert.deepEqual(planAt(byHand, evening.start, started), {
    stage: { placeId: HERE.id, title: 'Golden hour ends in', target: evening.until },
    nextChange: evening.until,
  })
})

test('a countdown does not go on to the next golden hour', () => {
  assert.equal(planAt(byHand, evening.until, started).stage, null)
})

test('a countdown follows Here to where golden hour ends later', () => {
  const startedFurtherEast = { ...started, until: evening.until - 600 }

  assert.equal(planAt(byHand, evening.until - 60, startedFurtherEast).stage.target, evening.until)
})

test('a countdown ends when its Spot is deleted', () => {
  assert.equal(planAt(byHand, BUILT_AT, { ...started, placeId: SPOT.id }).stage, null)
})

test('the automatic countdown waits for its time', () => {
  assert.deepEqual(planAt(automatic, BUILT_AT), { stage: null, nextChange: evening.autoFrom })
})

test('the automatic countdown appears at its time', () => {
  assert.equal(planAt(automatic, evening.autoFrom).stage.target, evening.start)
})

test('the automatic countdown leaves mornings alone', () => {
  assert.equal(planAt(automatic, nextMorning.start).stage, null)
})

test('once stopped, the automatic countdown stays away until the next evening', () => {
  assert.deepEqual(planAt(automatic, evening.start, { stoppedAt: evening.autoFrom + 60 }), {
    stage: null,
    nextChange: nextEvening.autoFrom,
  })
})

test('a stop earlier in the day does not hold back the automatic countdown', () => {
  const { stage } = planAt(automatic, evening.autoFrom, { stoppedAt: BUILT_AT })

  assert.equal(stage.placeId, HERE.id)
})

test('a countdown started for a Spot is not replaced by the automatic one', () => {
  const forSpot = { placeId: SPOT.id, until: nextMorning.start }

  assert.equal(planAt(automatic, evening.start, forSpot).stage.placeId, SPOT.id)
})
