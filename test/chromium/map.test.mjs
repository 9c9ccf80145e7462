import assert from 'node:assert/strict'
import { after, afterEach, before, describe, test } from 'node:test'

import { launchChromium } from './support/browser.mjs'
import { openMapPage } from './support/mapPage.mjs'
import { sampleStreets } from '../../dev/server/sampleStreets.mjs'
import { formatFor } from '../../localization/i18n.js'
import { bearingTo } from '../../utils/map/bearings.js'
import { sunLines } from '../../utils/map/sunLines.js'
import { LISBON, SAN_FRANCISCO } from '../fixtures/places.js'

const FORMAT = formatFor({ language: 'en', clock24: true, units: 'metric' })
const MIDSUMMER = { date: '2027-06-21', at: Date.parse('2027-06-21T15:00Z') }
const PIN = { x: 195, y: 422 }
const HOSTILE_NAME = `</script><b>"'`
const HOSTILE_SPOT = { spotId: 'spot', name: HOSTILE_NAME, lat: LISBON.lat + 0.2, lon: LISBON.lon }

const STREET_PATH = '15/5238/12666'
const STREET_BYTES = await sampleStreets().tile(...STREET_PATH.split('/'))
const withStreets = (path) =>
  path === STREET_PATH
    ? { status: 'ok', base64: STREET_BYTES.toString('base64') }
    : { status: 'none' }

describe('the map page, from file:// with no network', { timeout: 300000 }, () => {
  let browser
  let map
  before(async () => {
    browser = await launchChromium()
  })
  afterEach(async () => {
    await map.close()
    assert.deepEqual(map.errors, [])
  })
  after(() => browser.close())

  async function openAt(place, options) {
    const lines = sunLines({ place }, MIDSUMMER, FORMAT)
    const scene = { kind: 'sun', focus: place, sunLines: lines, spots: [], landmark: null }
    map = await openMapPage(browser, scene, options)
  }

  const namesIn = async (layer) => (await map.drawnIn(layer)).map(({ name }) => name)

  const layersAt = (x, y) =>
    map.page.evaluate(
      (point) => window.rimlightMap.queryRenderedFeatures(point).map(({ layer }) => layer.id),
      [x, y]
    )

  for (const platform of ['ios', 'android']) {
    test(`draws the bundled towns from a message sent as on ${platform}`, async () => {
      await openAt(LISBON, { platform })

      assert.ok((await namesIn('towns')).includes('Lisbon'))
    })
  }

  test('keeps land and sea apart at the antimeridian and the South Pole', async () => {
    await openAt(LISBON)
    async function isLand(lat, lon) {
      await map.show({ focus: { lat, lon } })
      return (await layersAt(PIN.x, PIN.y)).includes('land')
    }

    assert.deepEqual(
      {
        chukotka: await isLand(67, -179),
        norwegianSea: await isLand(67, 0),
        fiji: await isLand(-16.6, 179.2),
        southAtlantic: await isLand(-16.3, -20),
        antarctica: await isLand(-80, 40),
        caspianSea: await isLand(42, 51),
      },
      {
        chukotka: true,
        norwegianSea: false,
        fiji: true,
        southAtlantic: false,
        antarctica: true,
        caspianSea: false,
      }
    )
  })

  test('draws the sunset line on its bearing', async () => {
    await openAt(LISBON)
    const bearing = (301.4 * Math.PI) / 180
    const layers = await layersAt(PIN.x + 200 * Math.sin(bearing), PIN.y - 200 * Math.cos(bearing))

    assert.ok(layers.includes('solid-lines'))
  })

  test('keeps the pin between controls that are measured late', async () => {
    await openAt(LISBON)
    await map.show({ insets: { top: 100, bottom: 300 } })
    const { y } = await map.page.evaluate((pin) => window.rimlightMap.project(pin), LISBON)

    assert.equal(Math.round(y), PIN.y - 100)
  })

  test('opens on the streets where the app has tiles for them', async () => {
    await openAt(SAN_FRANCISCO, { answerTile: withStreets })

    assert.ok((await namesIn('road-names')).includes('Frederick St'))
  })

  test('asks again for streets that failed, once the map moves', async () => {
    let isOnline = false
    const answerTile = (path) => (isOnline ? withStreets(path) : { status: 'failed' })
    await openAt(SAN_FRANCISCO, { answerTile })
    await map.page.evaluate(() => void window.rimlightMap.setZoom(15))
    await map.settle()
    isOnline = true
    await map.show({ focus: SAN_FRANCISCO })

    assert.notDeepEqual(await map.drawnIn('minor_road'), [])
  })

  test(`shows a Spot named ${HOSTILE_NAME} as text`, async () => {
    await openAt(LISBON)
    await map.show({ spots: [HOSTILE_SPOT] })

    assert.deepEqual(await namesIn('spot-names'), [HOSTILE_NAME])
    assert.equal(await map.page.locator('b').count(), 0)
  })

  test('reports a tap as the ground under the finger', async () => {
    await openAt({ ...LISBON, lon: -20 })
    await map.page.touchscreen.tap(PIN.x - 100, PIN.y - 100)

    assert.equal(Math.round(bearingTo({ ...LISBON, lon: -20 }, await map.hear('tap'))), 315)
  })

  test('reports a tap beside a Spot as that Spot', async () => {
    await openAt(LISBON)
    await map.show({ spots: [HOSTILE_SPOT] })
    const { x, y } = await map.page.evaluate(
      (spot) => window.rimlightMap.project(spot),
      HOSTILE_SPOT
    )
    await map.page.touchscreen.tap(x + 8, y)

    assert.deepEqual(await map.hear('tap'), HOSTILE_SPOT)
  })

  test('reports a finger held beyond 180° with a longitude that exists', async () => {
    await openAt({ lat: -17, lon: 179.99, timezone: 'Pacific/Fiji' })
    const devtools = await map.page.context().newCDPSession(map.page)
    const touchPoints = [{ x: PIN.x + 100, y: PIN.y }]
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints })

    assert.equal((await map.hear('longPress')).lon.toFixed(2), '-179.87')
  })
})
