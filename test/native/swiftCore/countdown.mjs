import assert from 'node:assert/strict'
import { test } from 'node:test'

import { asHere, asSpot, LONDON, LONGYEARBYEN, PARIS, STRASBOURG } from '../../fixtures/places.js'
import { HIDDEN_68 } from '../../fixtures/skies.js'
import { ask, glanceFolder, seconds } from '../support/swiftRunner.mjs'

// In London on this day, evening golden hour runs from 17:29 to 18:34.
const MORNING = '2027-03-20T08:00Z'
const AFTERNOON = '2027-03-20T15:00Z'
const GOLDEN = '2027-03-20T18:00Z'
const NIGHT = '2027-03-20T20:00Z'
const SPOT = asSpot(PARIS)

const london = (inputs) => glanceFolder([asHere(LONDON), SPOT], { at: MORNING, ...inputs })

export function testCountdown() {
  test('counts to the start of golden hour', async () => {
    const folder = await london()
    const live = await ask('start', { folder, at: AFTERNOON })

    const target = await ask('target', { folder, live, at: AFTERNOON, isStale: false })
    assert.equal(target, seconds('2027-03-20T17:29Z'))
  })

  test('counts to the end once stale, even if the system draws that ahead of time', async () => {
    const folder = await london()
    const live = await ask('start', { folder, at: AFTERNOON })

    const target = await ask('target', { folder, live, at: AFTERNOON, isStale: true })
    assert.equal(target, seconds('2027-03-20T18:34Z'))
  })

  test('is over once stale, if it was started during golden hour', async () => {
    const folder = await london()
    const live = await ask('start', { folder, at: GOLDEN })

    assert.equal(await ask('target', { folder, live, at: GOLDEN, isStale: true }), null)
  })

  test('takes the place of the one that is showing', async () => {
    const folder = await london()
    const live = await ask('start', { folder, at: AFTERNOON })

    const [forSpot] = await ask('start', { folder, live, at: AFTERNOON, placeId: SPOT.id })
    assert.deepEqual(forSpot.replacedIds, [live[0].id])
  })

  test('fits in the 4 KB that a Live Activity holds, with a long name', async () => {
    const spot = asSpot(PARIS, { name: '東'.repeat(200) })
    const folder = await glanceFolder([spot], { at: MORNING })

    const [activity] = await ask('start', { folder, at: AFTERNOON })
    assert.ok(Buffer.byteLength(JSON.stringify(activity)) < 4096)
  })

  test('is not asked for deep in polar night', async () => {
    const at = '2027-12-20T12:00Z'
    const folder = await glanceFolder([asHere(LONGYEARBYEN)], { at })

    assert.deepEqual(await ask('start', { folder, at }), [])
  })

  test('books a second for the evening when eight hours are not enough', async () => {
    const [, second] = await ask('start', { folder: await london(), at: MORNING })

    assert.equal(second.attributes.appearsAt, seconds('2027-03-20T16:29Z'))
  })

  test('books no second for a morning, since its sound would wake the user', async () => {
    const requests = await ask('start', { folder: await london(), at: NIGHT })

    assert.equal(requests.length, 1)
  })

  test('is renewed once eight hours reach the end of golden hour', async () => {
    const folder = await london()
    const live = await ask('start', { folder, at: MORNING })

    const renewals = await ask('due', { folder, live, at: AFTERNOON })
    assert.deepEqual(
      renewals.map(({ replacedIds }) => replacedIds),
      [live.map(({ id }) => id)]
    )
  })

  test('is left alone if it will last', async () => {
    const folder = await london()
    const live = await ask('start', { folder, at: AFTERNOON })

    assert.deepEqual(await ask('due', { folder, live, at: GOLDEN }), [])
  })

  test('takes the score of a newer forecast', async () => {
    const live = await ask('start', { folder: await london(), at: AFTERNOON })

    const [kept] = await ask('kept', {
      folder: await london({ sky: HIDDEN_68 }),
      live,
      at: AFTERNOON,
    })
    assert.equal(kept.card.goldenHour.sky.score, 68)
  })

  test('follows Here to another town', async () => {
    const paris = await glanceFolder([asHere(PARIS)], { at: MORNING })
    const strasbourg = await glanceFolder([asHere(STRASBOURG)], { at: MORNING })
    const live = await ask('start', { folder: paris, at: AFTERNOON })

    const [kept] = await ask('kept', { folder: strasbourg, live, at: AFTERNOON })
    assert.equal(kept.card.placeName, 'Strasbourg')
  })

  test('ends after its golden hour', async () => {
    const folder = await london()
    const live = await ask('start', { folder, at: AFTERNOON })

    assert.deepEqual(await ask('kept', { folder, live, at: NIGHT }), [])
  })

  test('ends when its Spot is deleted', async () => {
    const live = await ask('start', { folder: await london(), at: AFTERNOON, placeId: SPOT.id })
    const folder = await glanceFolder([asHere(LONDON)], { at: MORNING })

    assert.deepEqual(await ask('kept', { folder, live, at: AFTERNOON }), [])
  })
}

export function testCountdownByVoice() {
  test('Siri gives the times of golden hour', async () => {
    const reply = await ask('reply', { folder: await london(), at: AFTERNOON, outcome: 'started' })

    assert.match(reply, /from 17:29 to 18:34/)
  })

  test('Siri says so when the settings forbid it', async () => {
    const reply = await ask('reply', { folder: await london(), at: AFTERNOON, outcome: 'refused' })

    assert.match(reply, /settings do not allow/)
  })

  test('Siri asks for a place when there is none', async () => {
    const folder = await glanceFolder([], { at: MORNING })

    assert.match(await ask('reply', { folder, at: AFTERNOON, outcome: 'none' }), /choose a place/)
  })
}
