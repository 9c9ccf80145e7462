import assert from 'node:assert/strict'
import { test } from 'node:test'

import { APIA, asHere, LONDON, TOKYO } from '../../fixtures/places.js'
import { ask, glanceFolder, seconds } from '../support/swiftRunner.mjs'

// In London on this day, evening golden hour starts at 17:29.
const NOON = '2027-03-20T12:00Z'
const HALF_AN_HOUR_BEFORE = '2027-03-20T17:00Z'

const switchedOnIn = (town) => glanceFolder([asHere(town)], { at: NOON, autoCountdown: true })
const appearances = (activities) => activities.map(({ attributes }) => attributes.appearsAt)

export function testAutomaticCountdown() {
  test('is booked an hour before each of the next three evenings’ golden hours', async () => {
    const booked = await ask('due', { folder: await switchedOnIn(LONDON), at: NOON })

    assert.deepEqual(
      appearances(booked),
      ['2027-03-20T16:29Z', '2027-03-21T16:31Z', '2027-03-22T16:33Z'].map(seconds)
    )
  })

  test('appears at once when the app opens within that hour', async () => {
    const due = await ask('due', { folder: await switchedOnIn(LONDON), at: HALF_AN_HOUR_BEFORE })

    assert.equal(appearances(due)[0], seconds(HALF_AN_HOUR_BEFORE))
  })

  test('is never booked twice', async () => {
    const folder = await switchedOnIn(LONDON)
    const live = await ask('due', { folder, at: NOON })

    assert.deepEqual(await ask('due', { folder, live, at: HALF_AN_HOUR_BEFORE }), [])
  })

  test('stays away for the evening once it has been dismissed', async () => {
    const folder = await switchedOnIn(LONDON)
    const [dismissed, ...live] = await ask('due', { folder, at: NOON })
    const countedStarts = [dismissed.card.goldenHour.start]

    assert.deepEqual(await ask('due', { folder, live, countedStarts, at: HALF_AN_HOUR_BEFORE }), [])
  })

  test('gives way, for that evening only, to one that the user starts', async () => {
    const folder = await switchedOnIn(LONDON)
    const live = await ask('due', { folder, at: NOON })

    const [started] = await ask('start', { folder, live, at: NOON })
    assert.deepEqual(started.replacedIds, [live[0].id])
  })

  test('is not booked while it is switched off', async () => {
    const folder = await glanceFolder([asHere(LONDON)], { at: NOON })

    assert.deepEqual(await ask('due', { folder, at: NOON }), [])
  })

  test('loses its bookings when it is switched off', async () => {
    const live = await ask('due', { folder: await switchedOnIn(LONDON), at: NOON })
    const folder = await glanceFolder([asHere(LONDON)], { at: NOON })

    assert.deepEqual(await ask('kept', { folder, live, at: NOON }), [])
  })

  test('loses London’s bookings when Here becomes Tokyo', async () => {
    const live = await ask('due', { folder: await switchedOnIn(LONDON), at: NOON })

    assert.deepEqual(await ask('kept', { folder: await switchedOnIn(TOKYO), live, at: NOON }), [])
  })

  test('loses an evening’s booking that falls on a morning where Here has gone', async () => {
    const live = await ask('due', { folder: await switchedOnIn(LONDON), at: NOON })

    assert.deepEqual(await ask('kept', { folder: await switchedOnIn(APIA), live, at: NOON }), [])
  })
}
