import { GATED_FEATURES } from '../../../utils/premium/gates.js'
import { INNSBRUCK } from '../../fixtures/places.js'

const changeStore = (page, changes) =>
  page.evaluate((given) => void Object.assign(window.rimlightServices.billing, given), changes)

// Quicker than loading the page again.
function followLink(path) {
  window.history.pushState(null, '', path)
  window.dispatchEvent(new PopStateEvent('popstate'))
}

export default [
  {
    name: 'is refused, buys, lands on Week and finds the plan in Settings',
    here: INNSBRUCK,
    async walk({ page, t, tap, see, shot }) {
      await page.getByText(t('week.findBest')).scrollIntoViewIfNeeded()
      await shot('locked-row')
      await page.getByText(t('week.findBest')).click()
      await see(t('premium.buy'))
      await shot('paywall')

      await changeStore(page, { outcome: 'refused' })
      await tap(t('premium.buy'))
      await see(t('premium.refused'))
      await page.getByText(t('premium.terms')).scrollIntoViewIfNeeded()
      await shot('refused')

      await changeStore(page, { outcome: 'purchased' })
      await tap(t('premium.buy'))
      await see(t('week.best.am'))
      await tap(t('common.back'))
      await tap(t('settings.title'))
      await page.getByText(t('premium.restore')).scrollIntoViewIfNeeded()
      await see(t('premium.isOn'))
      await shot('settings')
    },
  },
  {
    name: 'meets a store that is out of reach, then one that sells nothing',
    here: INNSBRUCK,
    async walk({ page, t, tap, see, shot }) {
      await tap(t('settings.title'))
      await changeStore(page, { isOnline: false })
      await page.getByText(t('premium.discover')).click()
      await see(t('premium.noPrices'))
      await shot('offline')

      await changeStore(page, { isOnline: true, products: [] })
      await tap(t('common.retry'))
      await see(t('premium.unavailable'))
      await shot('unavailable')
    },
  },
  {
    name: 'leads with a glimpse of each feature',
    here: INNSBRUCK,
    async walk({ page, t, see, shot }) {
      await see(t('week.findBest'))
      for (const feature of GATED_FEATURES) {
        await page.evaluate(followLink, `/paywall?feature=${feature}`)
        await see(t(`premium.features.${feature}.promise`))
        await shot(`glimpse-${feature}`)
      }
    },
  },
]
