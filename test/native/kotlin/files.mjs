import assert from 'node:assert/strict'
import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'

import { call, callEach, emptyFolder, writtenGlance } from './runner.mjs'
import { asHere, INNSBRUCK } from '../../fixtures/places.js'

const argb = (color) => Number.parseInt(color.replace('#', 'ff'), 16) | 0

/** The written value, cut down to the fields that the core has and with colours as it holds them. */
function asTheCoreHolds(written, read, key) {
  if (key === 'color') return argb(written)
  if (key === 'gradient') {
    const [top, middle, horizon] = written.map(argb)
    return { top, middle, horizon }
  }
  if (Array.isArray(written)) return written.map((each, index) => asTheCoreHolds(each, read[index]))
  if (read === null || typeof read !== 'object') return written
  return Object.fromEntries(
    Object.keys(read).map((field) => [field, asTheCoreHolds(written[field], read[field], field)])
  )
}

test('reads every field as the JavaScript wrote it', async () => {
  const glance = await writtenGlance([asHere(INNSBRUCK)])

  const read = call('open', glance.folder)

  assert.deepEqual(read, asTheCoreHolds(glance, read))
})

for (const [fault, spoil] of Object.entries({
  'a missing field': (place) => delete place.frames[3].title,
  'a null where there must be a value': (place) => (place.frames[3].summary = null),
  'a colour that is not one': (place) => (place.days[0].bands[0].color = 'indigo'),
  'an arc with no heights': (place) => (place.days[0].sun = []),
})) {
  test(`takes a place with ${fault} as damaged`, async () => {
    const { folder, place } = await writtenGlance([asHere(INNSBRUCK)])
    spoil(place)
    writeFileSync(path.join(folder, 'here.json'), JSON.stringify(place))

    assert.equal(call('open', folder).place, null)
  })
}

test('the first write makes the folder and leaves only its file', () => {
  const folder = path.join(emptyFolder(), 'glance')

  call('write', folder, 'index.json', '{}')

  assert.deepEqual(readdirSync(folder), ['index.json'])
})

test('a write replaces the whole of a longer file', () => {
  const folder = emptyFolder()

  callEach('write', [
    [folder, 'here.json', 'A text that is much longer than the next'],
    [folder, 'here.json', 'Tromsø 東京'],
  ])

  assert.equal(readFileSync(path.join(folder, 'here.json'), 'utf8'), 'Tromsø 東京')
})

test('deletes the files that are no longer listed', () => {
  const folder = emptyFolder()
  for (const file of ['index.json', 'gone.json']) writeFileSync(path.join(folder, file), '{}')

  call('keepOnly', folder, 'index.json')

  assert.deepEqual(readdirSync(folder), ['index.json'])
})
