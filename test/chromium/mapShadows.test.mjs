import assert from 'node:assert/strict'
import { after, afterEach, before, describe, test } from 'node:test'

import { launchChromium } from './support/browser.mjs'
import { openMapPage } from './support/mapPage.mjs'
import { isInside, isShaded } from './support/rayCast.mjs'
import { buildingOf, lonLatOf, rectangle } from '../fixtures/buildings.js'
import { SAN_FRANCISCO } from '../fixtures/places.js'

const BOX = { rings: [rectangle(-15, -10, 15, 10)], heightM: 20 }
const L_SHAPE = {
  rings: [
    [
      [-20, -20],
      [20, -20],
      [20, -8],
      [-8, -8],
      [-8, 20],
      [-20, 20],
    ],
  ],
  heightM: 12,
}
const COURTYARD = { rings: [rectangle(-25, -25, 25, 25), rectangle(-16, -16, 16, 16)], heightM: 10 }

const sunAt = (azimuth, elevation) => ({ azimuth, elevation, isUp: elevation > 0 })
const SUNS = [sunAt(70, 12), sunAt(160, 50), sunAt(235, 25), sunAt(350, 35)]
const WESTERN_SUN = sunAt(270, 30)

// Off any round number, so that no row of points lies along a wall.
const GRID_M = Array.from({ length: 60 }, (_, index) => -50.37 + 1.71 * index)
const GROUND = GRID_M.flatMap((east) => GRID_M.map((north) => [east, north]))

// Runs in the page.
function readBrightness(positions) {
  const map = window.rimlightMap
  map.redraw()
  const { width, height } = map.getCanvas()
  const copy = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })
  copy.drawImage(map.getCanvas(), 0, 0)

  return positions.map((position) => {
    const { x, y } = map.project(position)
    const [red, green, blue] = copy.getImageData(x, y, 1, 1).data
    return red + green + blue
  })
}

// Runs in the page.
async function loseAndRestoreContext() {
  const map = window.rimlightMap
  const context = map.getCanvas().getContext('webgl2').getExtension('WEBGL_lose_context')
  context.loseContext()
  await map.once('webglcontextlost')
  setTimeout(() => context.restoreContext())
  await map.once('webglcontextrestored')
}

describe('the shadows on the map page', { timeout: 300000 }, () => {
  let browser
  let map
  before(async () => {
    browser = await launchChromium()
    const scene = { kind: 'shadows', focus: SAN_FRANCISCO, buildings: [], sun: WESTERN_SUN }
    map = await openMapPage(browser, scene)
  })
  afterEach(() => assert.deepEqual(map.errors, []))
  after(() => browser.close())

  /** Shows a scene from straight above, where no wall hides the ground. */
  async function lookDownOn(changes) {
    await map.page.evaluate(() => {
      window.rimlightMap.setVerticalFieldOfView(1).jumpTo({ zoom: 17.8, pitch: 0 })
    })
    await map.show(changes)
  }
  const show = (shapes, sun) => lookDownOn({ buildings: shapes.map(buildingOf), sun })
  const brightnessAt = (points) => map.page.evaluate(readBrightness, points.map(lonLatOf))

  async function shadeAt(points) {
    const [openGround, ...others] = await brightnessAt([[0, 105], ...points])
    return others.map((brightness) => brightness < 0.75 * openGround)
  }

  const shapes = { 'a box': BOX, 'an L-shape': L_SHAPE, 'a courtyard': COURTYARD }
  for (const [name, shape] of Object.entries(shapes)) {
    test(`agree with a ray cast on 99.5% of the ground around ${name}`, async (context) => {
      const points = GROUND.filter((point) => !isInside(shape, point))
      const shares = []
      for (const sun of SUNS) {
        await show([shape], sun)
        const drawn = await shadeAt(points)
        const agreed = points.filter((point, index) => drawn[index] === isShaded(shape, point, sun))
        shares.push(agreed.length / points.length)
      }

      const worst = Math.min(...shares)
      context.diagnostic(`${(100 * worst).toFixed(2)}% of ${points.length} points at worst`)
      assert.ok(worst >= 0.995)
    })
  }

  test('are no darker where they overlap', async () => {
    await show([BOX, { rings: [rectangle(-40, 0, -30, 30)], heightM: 45 }], WESTERN_SUN)
    const [sunlit, inOne, inBoth] = await brightnessAt([
      [30, -30],
      [30, -5],
      [30, 5],
    ])

    assert.ok(inOne < sunlit)
    assert.equal(inBoth, inOne)
  })

  test('reach in from a tower outside the view', async () => {
    await show([{ rings: [rectangle(-330, -15, -300, 15)], heightM: 200 }], WESTERN_SUN)

    assert.deepEqual(await shadeAt([[0, 0]]), [true])
  })

  test('stop at 500 m under a very low sun', async () => {
    await show([{ rings: [rectangle(-530, -15, -500, 15)], heightM: 200 }], sunAt(270, 1))

    assert.deepEqual(
      await shadeAt([
        [-5, 0],
        [5, 0],
      ]),
      [true, false]
    )
  })

  test('are not cast by a building with no height, which is drawn flat', async () => {
    const neighbour = { rings: [rectangle(-15, 30, 15, 50)], heightM: 20 }
    await show([{ ...BOX, heightM: null }, neighbour], WESTERN_SUN)

    assert.notDeepEqual(await map.drawnIn('flat-buildings'), [])
    assert.deepEqual(
      await shadeAt([
        [17, 0],
        [17, 40],
      ]),
      [false, true]
    )
  })

  test('cover all the ground once the sun is down', async () => {
    const lastRay = { azimuth: 270, elevation: -0.3, isUp: true }
    await show([BOX], lastRay)
    const inShadow = await brightnessAt([[30, 0]])
    await show([BOX], { ...lastRay, isUp: false })
    const inTheOpen = await brightnessAt([[-30, 0]])

    assert.ok(Math.abs(inTheOpen[0] - inShadow[0]) <= 3)
  })

  test('leave lit the wall that faces the sun', async () => {
    async function southWallUnder(sun) {
      await show([BOX], sun)
      await map.page.evaluate(() => void window.rimlightMap.setPitch(50))
      // Seen from the south, the wall stands in front of the middle of the footprint.
      return (await brightnessAt([[0, 0]]))[0]
    }

    assert.ok((await southWallUnder(sunAt(180, 30))) > 1.3 * (await southWallUnder(sunAt(0, 30))))
  })

  test('come back after the GL context was lost', async () => {
    await show([BOX], WESTERN_SUN)
    await map.page.evaluate(loseAndRestoreContext)
    await map.settle()
    await lookDownOn({})

    assert.deepEqual(
      await shadeAt([
        [30, 0],
        [-30, 0],
      ]),
      [true, false]
    )
  })

  test('are first asked for around the place', async () => {
    const [west, south, east, north] = await map.hear('view')
    const { lat, lon } = SAN_FRANCISCO

    assert.ok(west < lon && lon < east && south < lat && lat < north)
  })
})
