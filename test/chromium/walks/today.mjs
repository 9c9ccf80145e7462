import { INNSBRUCK, LISBON, LONGYEARBYEN, REYKJAVIK, TOKYO, TROMSO } from '../../fixtures/places.js'
import { dragAndHold, repeatUntilSeen } from '../support/gestures.mjs'

export default [
  {
    name: 'reads the evening ahead, a moment on the arc, a band and another date',
    here: INNSBRUCK,
    async walk({ page, t, tap, see, shot }) {
      await see(t('sky.input.humidity'))
      await shot('evening')

      const chart = await page.getByRole('slider', { name: t('today.chart') }).boundingBox()
      const onArc = (share) => [chart.x + chart.width * share, chart.y + 60]
      await repeatUntilSeen(page, t('sun.phase.day'), () =>
        dragAndHold(page, onArc(0.7), onArc(0.5))
      )
      await shot('drag')
      await page.mouse.up()

      await repeatUntilSeen(page, t('today.band.about.golden'), () =>
        page.mouse.click(...onArc(0.79))
      )
      await shot('band')
      await tap(t('common.close'))

      await tap(/23/)
      await see(t('common.backToToday'))
      await shot('calendar')
      await tap(t('common.nextMonth'))
      await tap(/ 28 /)
      await see(t('sky.notYet'))
      await shot('far-date')

      await page.getByText(t('today.share')).scrollIntoViewIfNeeded()
      await shot('bottom')
    },
  },
  {
    name: 'keeps its scores, marked "as of", when the backend is gone',
    here: LISBON,
    at: '2027-09-23T12:10:00+01:00',
    timezone: 'Europe/Lisbon',
    async walk({ page, api, t, tap, see, shot }) {
      await see(t('sky.input.humidity'))
      await page.route(`${api.url}/**`, (route) => route.abort())
      await page.reload()
      await see(t('format.asOf', { time: '12:1' }))
      await shot('offline')

      await tap(t('common.changePlace', { place: 'Lisbon' }))
      await see(t('common.choosePlace'))
      await shot('places')
    },
  },
  {
    name: 'shows sun times while the forecast loads, and when it cannot',
    here: REYKJAVIK,
    at: '2027-06-21T20:00:00Z',
    saved: { 'rimlight.settings': { version: 1, state: { isOnboarded: true, clock24: false } } },
    async walk({ page, api, t, see, shot }) {
      await see(t('sky.input.humidity'))
      let fail
      const failure = new Promise((resolve) => (fail = resolve))
      await page.route(`${api.url}/forecast*`, (route) => failure.then(() => route.abort()))
      await page.evaluate(() => localStorage.removeItem('rimlight.forecasts'))
      await page.reload()
      await see('12:04')
      await shot('loading')

      fail()
      await see(t('today.noVerdict.offline'))
      await page.getByText(t('week.thisWeek')).scrollIntoViewIfNeeded()
      await shot('no-forecast')
    },
  },
  {
    name: 'lets go of a sheet that is closed before it has slid up',
    here: LISBON,
    async walk({ page, t, tap }) {
      await page.evaluate((label) => {
        const closeAtOnce = () => document.querySelector(`[aria-label="${label}"]`)?.click()
        new MutationObserver(closeAtOnce).observe(document.body, { childList: true, subtree: true })
      }, t('common.close'))
      await tap(t('common.changePlace', { place: 'Lisbon' }))
      await page.waitForTimeout(1000)

      await page.getByText(t('common.choosePlace')).waitFor({ state: 'detached' })
    },
  },
  {
    name: 'shows Tokyo on its own clock from a phone in London',
    here: TOKYO,
    timezone: 'Europe/London',
    async walk({ t, see, shot }) {
      await see('UTC+9')
      await see(t('sky.input.humidity'))
      await shot('tokyo')
    },
  },
  {
    name: 'says when the polar night ends',
    here: LONGYEARBYEN,
    at: '2027-12-21T12:00:00+01:00',
    async walk({ t, see, shot }) {
      await see(t('sun.polar.night'))
      await shot('polar-night')
    },
  },
  {
    name: 'is in golden hour under the midnight sun',
    here: TROMSO,
    at: '2027-06-21T00:30:00+02:00',
    async walk({ t, see, shot }) {
      await see(t('sun.polar.day'))
      await shot('midnight-sun')
    },
  },
]
