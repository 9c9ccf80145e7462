import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'

import { asHere, LONDON } from '../../fixtures/places.js'
import { ask, emptyFolder, glanceFolder, seconds } from '../support/swiftRunner.mjs'

const at = '2027-03-20T15:07:30Z'
const HOUR_S = 3600

const london = (inputs) => glanceFolder([asHere(LONDON)], { at, ...inputs })
const contentsOf = (folder, file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8'))

export function testWidgetSchedule() {
  test('starts now', async () => {
    const [first] = await ask('times', { folder: await london(), at })

    assert.equal(first, seconds(at))
  })

  test('moves on at least every 15 minutes', async () => {
    const times = await ask('times', { folder: await london(), at })
    const steps = times.slice(1).map((time, before) => time - times[before])

    assert.equal(steps.filter((step) => step > 0 && step <= HOUR_S / 4).length, 47)
  })

  test('has an entry wherever the text changes', async () => {
    const folder = await london()
    const times = await ask('times', { folder, at })
    const changes = contentsOf(folder, 'here.json')
      .frames.map(({ from }) => from)
      .filter((from) => from > times[0] && from <= times.at(-1))

    assert.notEqual(changes.length, 0)
    assert.deepEqual(
      times.filter((time) => changes.includes(time)),
      changes
    )
  })

  test('has an entry at the second that premium ends', async () => {
    const folder = await london({ entitlement: { premium: true, expiresAt: Date.parse(at) } })
    const { premiumUntil } = contentsOf(folder, 'index.json')
    const anHourBefore = new Date((premiumUntil - HOUR_S) * 1000).toISOString()

    const times = await ask('times', { folder, at: anHourBefore })
    assert.ok(times.includes(premiumUntil))
  })

  test('asks to be reloaded no more than six times a day', async () => {
    const reloadAt = await ask('reloadAt', { folder: await london(), at })

    assert.ok(reloadAt - seconds(at) > (24 * HOUR_S) / 6)
  })

  test('looks again within the hour when it cannot read the glance', async () => {
    const reloadAt = await ask('reloadAt', { folder: emptyFolder(), at })

    assert.ok(reloadAt < seconds(at) + HOUR_S)
  })
}
