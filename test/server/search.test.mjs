import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { after, test } from 'node:test'

import * as fc from 'fast-check'

import { startServer } from '../support/server.mjs'

const server = await startServer({ withPlaces: true })
after(server.close)

const searchPath = (text) => `/geocode?${new URLSearchParams({ q: text })}`
const search = (text) => server.getJson(searchPath(text))

for (const [rule, typed, meant] of [
  ['the best known of one name comes first', 'paris', 'Paris, Île-de-France'],
  ['accents may be left out', 'lodz', 'Łódź, Łódź Voivodeship'],
  ['case and stray spaces do not matter', '  SÃO   PAULO ', 'São Paulo, São Paulo'],
  ["a town's own name for itself is known", 'München', 'Munich, Bavaria'],
  ['a former name is known', 'bombay', 'Mumbai, Maharashtra'],
  ['Japanese is read', '東京', 'Tokyo, Tokyo'],
  ['Arabic is read', 'القاهرة', 'Cairo, Cairo'],
  ['the start of a name is enough', 'innsb', 'Innsbruck, Tyrol'],
  ['a half-typed name is not taken for a country', 'san fran', 'San Francisco, California'],
  ['"St" and "Saint" are the same', 'saint louis', 'St. Louis, Missouri'],
  ["a region's code narrows the search", 'paris tx', 'Paris, Texas'],
  ["a region's name narrows the search", 'Portland, Maine', 'Portland, Maine'],
  ["a region's initials narrow the search", 'liverpool nsw', 'Liverpool, New South Wales'],
  ['a country may be named in French', 'cambridge états-unis', 'Cambridge, Massachusetts'],
  ['a country may be named in its own language', 'baden schweiz', 'Baden, Aargau'],
  ['an unknown region after a comma is passed over', 'Zermatt, Wallis', 'Zermatt, Valais'],
  ['a dropped letter is forgiven', 'barcelna', 'Barcelona, Catalonia'],
  ['swapped letters are forgiven', 'edinbrugh', 'Edinburgh, Scotland'],
  ['a slip is forgiven before a region too', 'portlnd maine', 'Portland, Maine'],
]) {
  test(`${rule}: "${typed}"`, async () => {
    const [{ name, region }] = await search(typed)

    assert.equal(`${name}, ${region}`, meant)
  })
}

test('at least 48 of 50 typed queries find the place meant at the first hit', async () => {
  // The places meant are model-labelled. One may leave out its region.
  const table = await readFile(new URL('../fixtures/placeQueries.tsv', import.meta.url), 'utf8')
  const [, ...rows] = table
    .trim()
    .split('\n')
    .map((line) => line.split('\t'))
  const missed = []

  for (const [typed, meant] of rows) {
    const [{ name, region, country }] = await search(typed)
    if (![`${name}, ${region}, ${country}`, `${name}, ${country}`].includes(meant))
      missed.push(typed)
  }
  assert.ok(rows.length - missed.length >= 48, `Missed ${missed}`)
})

test('a result has all that a phone needs to make a place', async () => {
  const [zermatt] = await search('zermatt')

  assert.deepEqual(zermatt, {
    name: 'Zermatt',
    region: 'Valais',
    country: 'CH',
    lat: 46.01998,
    lon: 7.74863,
    timezone: 'Europe/Zurich',
    kind: 'town',
  })
})

test('a place that matches by many of its names is listed once', async () => {
  const results = await search('mosc')

  assert.equal(
    results.filter(({ name, country }) => name === 'Moscow' && country === 'RU').length,
    1
  )
})

test('wildcards are only punctuation', async () => {
  assert.deepEqual(await search('%_*'), [])
})

test('no text makes the search fail', async () => {
  const word = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.constant('paris'))
  const neverFails = fc.asyncProperty(fc.array(word, { maxLength: 4 }), async (words) =>
    Array.isArray(await search(words.join(' ')))
  )

  await fc.assert(neverFails, { seed: 2027 })
})

test('text over 200 characters gets a 400 that names q', async () => {
  const reply = await server.get(searchPath('a'.repeat(201)))

  assert.equal(reply.status, 400)
  assert.match((await reply.json()).message, /\bq\b/)
})

for (const [where, position, town] of [
  ['in the mountains', 'lat=46&lon=7.72', 'Zermatt'],
  ['far north', 'lat=78.3&lon=17', 'Longyearbyen'],
  ['across the date line', 'lat=-8.52&lon=-179.9', 'Funafuti'],
]) {
  test(`a position ${where} gets its nearest town`, async () => {
    const [{ name }] = await server.getJson(`/geocode?${position}`)

    assert.equal(name, town)
  })
}

test('half a position gets a 400', async () => {
  assert.equal((await server.get('/geocode?lat=46')).status, 400)
})
