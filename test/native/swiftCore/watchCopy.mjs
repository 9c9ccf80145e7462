import assert from 'node:assert/strict'
import { readdirSync } from 'node:fs'
import { test } from 'node:test'

import { asHere, asSpot, LONDON, PARIS } from '../../fixtures/places.js'
import { ask, emptyFolder, glanceFolder } from '../support/swiftRunner.mjs'

const at = '2027-03-20T12:00Z'

export function testWatchCopy() {
  test('shows Here 30 days after it was sent', async () => {
    const folder = await glanceFolder([asHere(LONDON), asSpot(PARIS)], { at })

    const shown = await ask('sendToWatch', {
      folder,
      watchFolder: emptyFolder(),
      at: '2027-04-19T12:00Z',
    })
    assert.equal(shown, 'London')
  })

  test('holds the index and Here, and nothing left from before', async () => {
    const watchFolder = await glanceFolder([asSpot(LONDON)], { at })
    const folder = await glanceFolder([asHere(LONDON), asSpot(PARIS)], { at })

    await ask('sendToWatch', { folder, watchFolder, at })
    assert.deepEqual(readdirSync(watchFolder), ['here.json', 'index.json'])
  })

  test('is kept when the phone has no glance to send', async () => {
    const watchFolder = await glanceFolder([asHere(LONDON)], { at })

    assert.equal(await ask('sendToWatch', { folder: emptyFolder(), watchFolder, at }), 'London')
  })
}
