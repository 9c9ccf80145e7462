import { INNSBRUCK } from '../../fixtures/places.js'
import { FIVE_SPOTS } from '../../fixtures/spots.js'

export default [
  {
    name: 'finds a first place by name, stars it and opens it',
    async walk({ page, t, tap, see, shot }) {
      await tap(t('common.searchPlace'))
      await see(t('search.start.title'))
      await shot('start')

      await page.getByRole('searchbox').fill('qqqzzz')
      await see(t('search.noMatch.title'))
      await shot('no-match')

      await page.getByRole('searchbox').fill('paris')
      await see(`Texas, ${t('search.countries.US')}`)
      await page
        .getByLabel(t('search.save', { name: 'Paris' }))
        .first()
        .click()
      await shot('results')

      await page.getByText('Texas').click()
      await see('UTC−5')
    },
  },
  {
    name: 'finds Spots, coordinates and recent places with no connection',
    here: INNSBRUCK,
    spots: FIVE_SPOTS.slice(0, 3),
    async walk({ page, api, t, tap, see, shot }) {
      await tap(t('tabs.spots'), 'tab')
      await page.route(`${api.url}/**`, (route) => route.abort())
      await tap(t('search.prompt'))
      await page.getByRole('searchbox').fill('see')
      await see(t('search.offline'))
      await shot('offline')

      await page.getByRole('searchbox').fill('91, 13.4')
      await see(t('search.problem.latRange'))
      await shot('out-of-range')

      await page.getByRole('searchbox').fill(`52°31'12"N 13°24'18"E`)
      await see(t('search.coordinates'))
      await shot('coordinates')
      await page.keyboard.press('Enter')
      await see(t('today.noVerdict.offline'))

      await tap(t('tabs.spots'), 'tab')
      await tap(t('search.prompt'))
      await see(t('search.clearRecent'))
      await shot('recent')
    },
  },
]
