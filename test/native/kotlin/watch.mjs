import assert from 'node:assert/strict'
import { test } from 'node:test'

import { BUILT_AT, call, emptyFolder, writtenGlance } from './runner.mjs'
import { rowAt } from '../../../utils/glance/read.js'
import { asHere, asSpot, INNSBRUCK, LISBON } from '../../fixtures/places.js'

const DATA_ITEM_BYTES = 100_000

const { folder, place } = await writtenGlance([asHere(INNSBRUCK), asSpot(LISBON)])

test('the watch reads the same Here as the phone', () => {
  assert.deepEqual(call('openParcel', folder).place, call('open', folder).place)
})

test('the watch is told nothing of the Spots', () => {
  assert.doesNotMatch(JSON.stringify(call('openParcel', folder)), /Lisbon/)
})

test('the watch’s parcel fits in a DataItem', (context) => {
  const bytes = call('parcelSize', folder)

  assert.ok(bytes > 0 && bytes < DATA_ITEM_BYTES)
  context.diagnostic(`${bytes} bytes`)
})

test('nothing is sent to the watch before there is a glance', () => {
  assert.equal(call('parcelSize', emptyFolder()), null)
})

test('a damaged parcel opens as no glance', () => {
  assert.equal(call('openBytes', 'not zipped').index, null)
})

test('the watch’s entries follow one another with no gap', () => {
  const entries = call('watchEntries', folder, BUILT_AT)

  assert.deepEqual(
    entries.map(({ from }) => from),
    [BUILT_AT, ...entries.slice(0, -1).map(({ until }) => until)]
  )
})

test('each of the watch’s entries is still right in its last second', () => {
  const entries = call('watchEntries', folder, BUILT_AT)

  assert.deepEqual(
    entries.map(({ title }) => title),
    entries.map(({ until }) => rowAt(place.frames, until - 1).title)
  )
})
