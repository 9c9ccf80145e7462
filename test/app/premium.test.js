import { act, screen } from '@testing-library/react-native'

import { isPremiumNow } from '../../stores/entitlement'
import { FREE } from '../../utils/premium/entitlement'
import { GATED_FEATURES } from '../../utils/premium/gates'
import { DAY_MS } from '../../utils/time/units'
import { entitlementTo, fakeBilling } from '../fakes/billing'
import { fakeLinks } from '../fakes/phone'
import { ENGLISH } from '../fixtures/formats'
import { LONDON } from '../fixtures/places'
import { openApp, passTime, reopenApp, tap } from '../support/app'

const LIFETIME = entitlementTo('premium.lifetime')

const heading = (name) => screen.queryByRole('heading', { name })

async function openPaywall(store) {
  const services = await openApp({ here: LONDON, billing: fakeBilling(store) })
  await tap('This week')
  return services
}

function openLink(query, options) {
  const links = fakeLinks({ startedBy: `rimlight://paywall${query}` })
  return openApp({ here: LONDON, links, ...options })
}

async function storeChanges(billing, entitlement) {
  act(() => billing.change(entitlement))
  await passTime()
}

describe('the Paywall', () => {
  test("shows the store's own prices", async () => {
    await openPaywall({ products: [{ id: 'premium.monthly', price: 480, displayPrice: '¥480' }] })

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Monthly¥480a month')
  })

  test('says so when the store sells nothing', async () => {
    await openPaywall({ products: [] })

    expect(screen.getByRole('alert')).toHaveTextContent(/Purchases are not available/)
  })

  test('can ask again for prices that did not load', async () => {
    const { billing } = await openPaywall({ isOnline: false })
    billing.isOnline = true
    await tap('Try again')

    expect(screen.getByText('€19.99')).toBeOnTheScreen()
  })

  test.each(GATED_FEATURES)('leads with %s when that was asked for', async (feature) => {
    await openLink(`?feature=${feature}`)

    expect(screen.getByText(ENGLISH.t(`premium.features.${feature}.promise`))).toBeOnTheScreen()
  })
})

describe('a purchase', () => {
  test('ends on the screen that was tapped', async () => {
    await openPaywall()
    await tap('Unlock Premium')

    expect(heading('Week')).toBeOnTheScreen()
  })

  test('leaves no Paywall to go back to', async () => {
    await openPaywall()
    await tap('Unlock Premium')
    await tap('Back')

    expect(screen.getByText('This week')).toBeOnTheScreen()
  })

  test('is of the chosen plan, which Settings then shows', async () => {
    await openApp({ here: LONDON })
    await tap('Settings')
    await tap('Get Premium')
    await tap('Monthly')
    await tap('Unlock Premium')

    expect(screen.getByText('Monthly, paid until 19 April 2027')).toBeOnTheScreen()
  })

  test.each(['cancelled', 'refused', 'pending'])(
    'that is %s leaves the user free',
    async (outcome) => {
      await openPaywall({ outcome })
      await tap('Unlock Premium')

      expect(isPremiumNow()).toBe(false)
    }
  )

  test('that is refused says so', async () => {
    await openPaywall({ outcome: 'refused' })
    await tap('Unlock Premium')

    expect(screen.getByRole('alert')).toHaveTextContent(/did not complete the purchase/)
  })

  test('that was pending goes through when it is approved', async () => {
    const { billing } = await openPaywall({ outcome: 'pending' })
    await tap('Unlock Premium')
    await storeChanges(billing, LIFETIME)

    expect(heading('Week')).toBeOnTheScreen()
  })
})

describe("a locked widget's link", () => {
  test('ends on Widgets after a purchase', async () => {
    await openLink('?feature=widgets')
    await tap('Unlock Premium')

    expect(heading(ENGLISH.t('widgets.title'))).toBeOnTheScreen()
  })

  test('goes straight to Widgets for someone who has paid', async () => {
    await openLink('?feature=widgets', { isPremium: true })

    expect(heading(ENGLISH.t('widgets.title'))).toBeOnTheScreen()
  })
})

test.each(['', '?feature=constructor', '?feature=spots&next=Nowhere'])(
  'the link paywall%s ends on Today after a purchase',
  async (query) => {
    await openLink(query)
    await tap('Unlock Premium')

    expect(screen.getByText('This week')).toBeOnTheScreen()
  }
)

describe('restoring', () => {
  test('on the Paywall ends on the screen that was tapped', async () => {
    await openPaywall({ restorable: LIFETIME })
    await tap('Restore purchases')

    expect(heading('Week')).toBeOnTheScreen()
  })

  test('says when there is nothing to restore', async () => {
    await openPaywall()
    await tap('Restore purchases')

    expect(screen.getByText(/no purchase to restore/)).toBeOnTheScreen()
  })

  test('in Settings can be tried again after a failure', async () => {
    const billing = fakeBilling({ restorable: LIFETIME, isOnline: false })
    await openApp({ here: LONDON, billing })
    await tap('Settings')
    await tap('Restore purchases')
    billing.isOnline = true
    await tap('Try again')

    expect(screen.getByText('Premium is on')).toBeOnTheScreen()
  })
})

describe('a subscription', () => {
  test.each([
    ['holds for six days past its date while the store cannot be reached', 6, false, true],
    ['ends after a week past its date even so', 8, false, false],
    ['ends as soon as the store says that it was not renewed', 1, true, false],
  ])('%s', async (_, daysPast, isOnline, isPremium) => {
    const services = await openPaywall()
    await tap('Unlock Premium')
    const { expiresAt } = services.billing.owned
    Object.assign(services.billing, { owned: FREE, isOnline })
    await reopenApp(services, { at: expiresAt + daysPast * DAY_MS })

    expect(isPremiumNow()).toBe(isPremium)
  })

  test('ends at once when it is refunded', async () => {
    const { billing } = await openApp({ here: LONDON, isPremium: true })
    await storeChanges(billing, FREE)

    expect(isPremiumNow()).toBe(false)
  })
})
