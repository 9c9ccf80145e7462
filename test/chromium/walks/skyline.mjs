import { positionKey } from '../../../utils/places/geometry.js'
import { FLAT, horizonOf, SUMMIT } from '../../fixtures/horizons.js'
import {
  INNSBRUCK,
  KIRITIMATI,
  LISBON,
  LONGYEARBYEN,
  SANTIAGO,
  TROMSO,
} from '../../fixtures/places.js'
import { dragAndHold, repeatUntilSeen } from '../support/gestures.mjs'

const peaksAround = (degrees) =>
  horizonOf((azimuth) => degrees - 4 * Math.abs(Math.sin(azimuth / 7)) + Math.sin(azimuth / 2), 300)

/** A place whose horizon the phone has already. */
function withHorizon(place, horizon) {
  const byKey = { [positionKey(place)]: { horizon, fetchedAt: 0 } }
  return { here: place, saved: { 'rimlight.horizons': { version: 1, state: { byKey } } } }
}

// In polar day or night, one card stands for both sunrise and sunset.
const CARD_TITLES = ['sun.short.sunset', 'sun.polar.day', 'sun.polar.night']

const openSunset = ({ page, t }) =>
  page
    .getByRole('button', { name: new RegExp(`^(${CARD_TITLES.map((key) => t(key)).join('|')})`) })
    .first()
    .click()

/** A walk that opens the sunset's skyline, and expects the text under a translation `key`. */
const showing = (key, picture) => async (stage) => {
  await openSunset(stage)
  await stage.see(stage.t('skyline.reading.bearing'))
  await stage.see(stage.t(key))
  await stage.shot(picture)
}

export default [
  {
    name: 'follows the sun down behind a ridge, and up from another',
    here: INNSBRUCK,
    async walk({ page, t, tap, see, shot }) {
      await openSunset({ page, t })
      await see(t('skyline.visible.sunset'))
      await shot('sunset')

      const chart = await page.getByRole('img', { name: /°/ }).boundingBox()
      await repeatUntilSeen(page, t('skyline.sight.inView'), () =>
        dragAndHold(
          page,
          [chart.width * 0.5, chart.y + chart.height * 0.5],
          [chart.width * 0.25, chart.y + chart.height * 0.3]
        )
      )
      await shot('drag')
      await page.mouse.up()

      await tap(t('sun.sunrise'), 'radio')
      await see(t('skyline.visible.sunrise'))
      await shot('sunrise')

      await page
        .getByText(/20\skm|12\smi/)
        .last()
        .scrollIntoViewIfNeeded()
      await shot('bottom')
    },
  },
  {
    name: 'shows an open horizon',
    ...withHorizon(KIRITIMATI, FLAT),
    walk: showing('sun.visible.open', 'open'),
  },
  {
    name: 'keeps the sun longer on a summit',
    ...withHorizon({ ...SANTIAGO, name: 'Mirador del Cerro Provincia, Sierra de Ramón' }, SUMMIT),
    walk: showing('skyline.visible.sunset', 'summit'),
  },
  {
    name: 'shows a winter sun that never clears the hills',
    at: '2027-12-21T12:00:00+01:00',
    ...withHorizon(INNSBRUCK, peaksAround(30)),
    walk: showing('sun.visible.hidden', 'hidden'),
  },
  {
    name: 'shows the midnight sun over the peaks',
    at: '2027-06-21T12:00:00+02:00',
    ...withHorizon(LONGYEARBYEN, peaksAround(7)),
    walk: showing('sun.polar.day', 'midnight-sun'),
  },
  {
    name: 'shows the noon sun under the horizon in polar night',
    at: '2027-12-21T12:00:00+01:00',
    ...withHorizon(TROMSO, peaksAround(6)),
    walk: showing('sun.polar.night', 'polar-night'),
  },
  {
    name: 'tries again for the hills, and learns that there is no terrain data',
    here: LISBON,
    async walk({ page, t, tap, see, shot }) {
      await page.route('**/horizon?*', (route) => route.abort())
      await page.addInitScript(() => localStorage.removeItem('rimlight.horizons'))
      await page.reload()
      await openSunset({ page, t })
      await see(t('skyline.failed'))
      await shot('offline')

      await page.unroute('**/horizon?*')
      await tap(t('common.retry'))
      await see(t('skyline.noTerrain'))
      await shot('no-terrain')
    },
  },
]
