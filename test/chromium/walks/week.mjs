import { INNSBRUCK, TROMSO } from '../../fixtures/places.js'
import { FIVE_SPOTS } from '../../fixtures/spots.js'

export default [
  {
    name: 'finds the best day at one place, then across all Spots',
    here: INNSBRUCK,
    spots: FIVE_SPOTS,
    isPremium: true,
    async walk({ page, t, tap, see, shot }) {
      await page.getByText(t('week.thisWeek')).click()
      await see(t('week.best.am'))
      await shot('place')

      await tap(t('week.views.spots'), 'radio')
      await see('Uttakleiv')
      await shot('spots')

      await tap(/^Eibsee, .* 27 /)
      await page.getByLabel(t('common.changePlace', { place: 'Eibsee' })).waitFor()
    },
  },
  {
    name: 'has times but no scores until a first forecast arrives',
    isPremium: true,
    async walk({ page, api, t, tap, see, shot }) {
      const waiting = []
      await page.route(`${api.url}/forecast*`, (route) => waiting.push(route))
      await tap(t('common.searchPlace'))
      await page.getByRole('searchbox').fill('38.72, -9.14')
      await page.keyboard.press('Enter')
      await page.getByText(t('week.seeAll')).click()
      await see(t('week.views.place'))
      await shot('loading')

      await Promise.all(waiting.map((route) => route.abort()))
      await see(t('today.noVerdict.offline'))
      await shot('offline')

      await tap(t('week.views.spots'), 'radio')
      await see(t('spots.empty.title'))
      await shot('no-spots')
    },
  },
  {
    name: 'runs into the midnight sun on an old forecast and a 12-hour clock',
    at: '2027-05-14T12:00:00+02:00',
    timezone: 'Europe/London',
    here: TROMSO,
    isPremium: true,
    saved: { 'rimlight.settings': { version: 1, state: { isOnboarded: true, clock24: false } } },
    async walk({ page, api, t, see, shot }) {
      await see(t('sky.input.humidity'))
      await page.route(`${api.url}/**`, (route) => route.abort())
      await page.reload()
      await page.getByText(t('week.thisWeek')).click()
      await see(t('week.best.am'))
      await see(t('format.asOf', { time: '12:0' }))
      await shot('midnight-sun')
    },
  },
]
