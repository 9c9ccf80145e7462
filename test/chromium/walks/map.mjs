import { asSpot, INNSBRUCK, LISBON, SAN_FRANCISCO, TROMSO } from '../../fixtures/places.js'
import { repeatUntilSeen } from '../support/gestures.mjs'

const IN_SAN_FRANCISCO = {
  here: SAN_FRANCISCO,
  at: '2027-09-23T16:20:00-07:00',
  timezone: 'America/Los_Angeles',
  path: '/map',
}
const BUENA_VISTA = asSpot(SAN_FRANCISCO, { name: 'Buena Vista', lat: 37.7688, lon: -122.4462 })

/** Waits until the map in front has drawn something in one of its layers. */
async function seeLayer(page, layer) {
  const frame = await (await page.locator('iframe').last().elementHandle()).contentFrame()
  await frame.waitForFunction(
    (id) =>
      window.rimlightMap?.getLayer(id) &&
      window.rimlightMap.loaded() &&
      window.rimlightMap.queryRenderedFeatures({ layers: [id] }).length > 0,
    layer,
    { polling: 250 }
  )
}

async function slideTo(page, name, share) {
  const slider = await page.getByRole('slider', { name, exact: true }).boundingBox()
  await page.mouse.click(slider.x + 10 + (slider.width - 20) * share, slider.y + 22)
}

async function clickBesidePin(page, [right, down], options) {
  const marker = page.frameLocator('iframe').locator('.pin')
  // Hovering waits for the map to come to rest.
  await marker.hover()
  const pin = await marker.boundingBox()
  await page.mouse.click(pin.x + pin.width / 2 + right, pin.y + pin.height / 2 + down, options)
}

export default [
  {
    name: 'slides through the year, lines the sun up with a landmark and moves the pin',
    ...IN_SAN_FRANCISCO,
    spots: [BUENA_VISTA],
    async walk({ page, t, tap, see, shot }) {
      await seeLayer(page, 'minor_road')
      await shot('streets')

      await repeatUntilSeen(page, t('map.finder.never'), () => clickBesidePin(page, [-10, 60]))
      await shot('finder-never')
      await repeatUntilSeen(page, '2028', () => clickBesidePin(page, [-130, -45]))
      await shot('finder')

      await tap(t('map.finder.standHere'))
      await slideTo(page, t('map.date'), 0.8)
      await shot('june')

      await clickBesidePin(page, [40, -40], { button: 'right' })
      await tap(t('map.saveSpot'))
      await page.getByRole('img', { name: t('map.isSpot') }).waitFor()
    },
  },
  {
    name: 'buys Premium and lands on the shadows of San Francisco',
    ...IN_SAN_FRANCISCO,
    async walk({ page, t, tap, see, shot }) {
      await tap(t('map.shadowMap'))
      await tap(t('premium.buy'))
      await see(t('sun.phase.day'))
      await seeLayer(page, 'raised-buildings')
      await shot('shadows-day')

      await tap(t('shadows.play'))
      await page.getByText('16:20').filter({ visible: true }).waitFor({ state: 'detached' })
      await tap(t('shadows.pause'))

      await repeatUntilSeen(page, t('sun.phase.golden'), () =>
        slideTo(page, t('shadows.time'), 0.783)
      )
      await shot('shadows-golden')
      await repeatUntilSeen(page, t('sun.phase.night'), () =>
        slideTo(page, t('shadows.time'), 0.83)
      )
      await shot('shadows-night')
    },
  },
  {
    name: 'draws the bundled world when the backend is gone',
    here: LISBON,
    isPremium: true,
    async walk({ page, api, t, tap, see, shot }) {
      await page.route(`${api.url}/**`, (route) => route.abort())
      await tap(t('tabs.map'), 'tab')
      await seeLayer(page, 'towns')
      await see(t('map.offline'))
      await shot('offline')

      await tap(t('map.shadowMap'))
      await see(t('shadows.failed'))
      await shot('shadows-failed')
      await page.unrouteAll()
      await tap(t('common.retry'))
      await see(t('shadows.noData'))
      await shot('shadows-no-data')
    },
  },
  {
    name: 'shows where the hills take the sun, under a long name',
    here: { ...INNSBRUCK, name: 'Innsbruck, on the bank of the Inn by the market hall' },
    path: '/map',
    async walk({ page, shot }) {
      await seeLayer(page, 'dashed-lines')
      await shot('hills')
    },
  },
  {
    name: 'goes all the way round under the midnight sun',
    here: TROMSO,
    at: '2027-06-21T00:30:00+02:00',
    path: '/map',
    async walk({ page, t, see, shot }) {
      await seeLayer(page, 'land')
      await see(t('sun.polar.day'))
      await shot('midnight-sun')
    },
  },
]
