import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, test } from 'node:test'
import { promisify } from 'node:util'

import { readPlaces } from '../../server/geocode/geoNames.js'
import { replacePlaces } from '../../server/geocode/replacePlaces.js'
import { startServer } from '../support/server.mjs'

const COMMAND = path.join(import.meta.dirname, '../../server/importPlaces.js')

const server = await startServer()
const folder = await mkdtemp(path.join(tmpdir(), 'rimlight-places-'))
const dump = path.join(folder, 'dump.txt')
after(() => Promise.all([server.close(), rm(folder, { recursive: true })]))

let lastId = 0

/** A made-up line in the layout of GeoNames' dumps. */
function line(name, featureCode, { otherNames = '', lat = '46.02', population = 0 } = {}) {
  lastId += 1
  const what = [lastId, name, name, otherNames, lat, '7.75', 'X', featureCode]
  const where = ['CH', '', 'VS', '', '', '', population, '', 1600, 'Europe/Zurich', '2024-01-01']
  return `${[...what, ...where].join('\t')}\n`
}

async function importText(text, files = [dump]) {
  await writeFile(dump, text)
  return replacePlaces(server.db, { places: readPlaces(files), regionNames: new Map() })
}

const search = (text) => server.getJson(`/geocode?q=${text}`)
const namesFound = async (text) => (await search(text)).map(({ name }) => name)

function runCommand(...words) {
  const env = { DATABASE_URL: server.db.options.connectionString, INIT_CWD: folder }
  return promisify(execFile)(process.execPath, [COMMAND, ...words], { env })
}

test('the command imports a dump with its region names', async () => {
  await writeFile(dump, line('Zermatt', 'PPL'))
  await writeFile(path.join(folder, 'regions.txt'), 'CH.VS\tValais\tValais\t2658205\n')
  await runCommand('--regions', 'regions.txt', 'dump.txt')

  assert.equal((await search('zermatt'))[0].region, 'Valais')
})

test('the command says how to use it when given no files', async () => {
  await assert.rejects(runCommand(), { code: 1, stderr: /Usage: npm run import-places/ })
})

for (const [featureCode, kind] of [
  ['MT', 'peak'],
  ['LK', 'lake'],
  ['ISL', 'island'],
  ['BCH', 'beach'],
  ['PRK', 'park'],
  ['LTHSE', 'landmark'],
]) {
  test(`feature code ${featureCode} is found as a ${kind}`, async () => {
    await importText(line('Somewhere', featureCode))

    assert.equal((await search('somewhere'))[0].kind, kind)
  })
}

test('a hotel is left out', async () => {
  await importText(line('Matterhorn', 'MT') + line('Matterhorn Lodge', 'HTL'))

  assert.deepEqual(await namesFound('matterhorn'), ['Matterhorn'])
})

test('a peak with names in many languages outranks a village of the same name', async () => {
  const otherNames = Array.from({ length: 30 }, (_, number) => `Name ${number}`).join()
  await importText(
    line('Etna', 'PPL', { population: 3000 }) + line('Mount Etna', 'VLC', { otherNames })
  )

  assert.deepEqual(await namesFound('etna'), ['Mount Etna', 'Etna'])
})

test('a position is named after a whole town, not a nearer peak or district', async () => {
  await importText(
    line('Peak', 'MT') + line('Quarter', 'PPLX') + line('Town', 'PPL', { lat: '46.2' })
  )

  assert.equal((await server.getJson('/geocode?lat=46.02&lon=7.75'))[0].name, 'Town')
})

test('a place that two files hold is imported once', async () => {
  assert.equal(await importText(line('Zermatt', 'PPL'), [dump, dump]), 1)
})

test('a file saved on Windows reads the same', async () => {
  await importText(`\uFEFF${line('Täsch', 'PPL')}\n`.replaceAll('\n', '\r\n'))

  assert.deepEqual(await namesFound('tasch'), ['Täsch'])
})

for (const [fault, text, message] of [
  ['commas for tabs', line('Visp', 'PPL').replaceAll('\t', ','), /line 1: expected 19 columns/],
  ['a decimal comma', line('Visp', 'PPL', { lat: '46,29' }), /"46,29" is not a valid latitude/],
  ['another encoding', Buffer.from(line('Täsch', 'PPL'), 'latin1'), /not UTF-8/],
  ['a bad country', line('Visp', 'PPL').replace('CH', 'ch'), /"ch" is not a country code/],
  ['no places', '', /no places/],
]) {
  test(`a file with ${fault} is refused with the cause`, async () => {
    await assert.rejects(importText(text), message)
  })
}

test('a failed import leaves the places as they were', async () => {
  await importText(line('Zermatt', 'PPL'))
  await assert.rejects(importText(`${line('Visp', 'PPL')}cut sho`))

  assert.deepEqual(await namesFound('zermatt'), ['Zermatt'])
})
