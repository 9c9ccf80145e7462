import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'

import { billing } from '../../../services/billing'
import { FREE, hasPremium } from '../../../utils/premium/entitlement'
import { DAY_MS } from '../../../utils/time/units'

jest.mock('expo', () => {
  const storeKit = {}
  return { requireNativeModule: () => storeKit }
})

const YEARLY = { productId: 'premium.yearly', expiresAt: Date.now() + 100 * DAY_MS }
const LIFETIME = { productId: 'premium.lifetime' }

const offline = () => Promise.reject(new Error('The network connection was lost'))

function storeKitHas(calls) {
  const empty = {
    products: async () => [],
    currentPurchases: async () => [],
    sync: async () => true,
  }
  Object.assign(requireNativeModule('RimlightBilling'), empty, calls)
}

function testAppStore() {
  test("products come in the Paywall's order, whatever the store's", async () => {
    storeKitHas({ products: async (ids) => ids.toReversed().map((id) => ({ id })) })

    expect(await billing.getProducts()).toEqual([
      { id: 'premium.monthly' },
      { id: 'premium.yearly' },
      { id: 'premium.lifetime' },
    ])
  })

  test('a purchase gives premium until its date', async () => {
    storeKitHas({ purchase: async () => ({ status: 'purchased', purchase: YEARLY }) })

    expect(await billing.purchase('premium.yearly')).toEqual({
      status: 'purchased',
      entitlement: { premium: true, ...YEARLY },
    })
  })

  test('a purchase that StoreKit throws on is refused', async () => {
    storeKitHas({ purchase: offline })

    expect(await billing.purchase('premium.yearly')).toEqual({ status: 'refused' })
  })

  test('of two purchases the longer counts', async () => {
    storeKitHas({ currentPurchases: async () => [YEARLY, LIFETIME] })

    expect(await billing.entitlement()).toEqual({ premium: true, ...LIFETIME, expiresAt: null })
  })

  test('a subscription that the store still honours counts, however late its payment', async () => {
    const late = { ...YEARLY, expiresAt: Date.now() - 20 * DAY_MS }
    storeKitHas({ currentPurchases: async () => [late] })

    expect(hasPremium(await billing.entitlement(), Date.now())).toBe(true)
  })

  test('with no purchase the user is free', async () => {
    storeKitHas({})

    expect(await billing.entitlement()).toEqual(FREE)
  })

  test('finding no purchase while offline is no answer', async () => {
    storeKitHas({ products: offline })

    await expect(billing.entitlement()).rejects.toThrow('connection was lost')
  })

  test('a restore gives what the store then holds', async () => {
    storeKitHas({ currentPurchases: async () => [YEARLY] })

    expect(await billing.restore()).toEqual({ premium: true, ...YEARLY })
  })

  test('a restore gives nothing if the user closes the sign-in sheet', async () => {
    storeKitHas({ sync: async () => false })

    expect(await billing.restore()).toBeNull()
  })

  test('a restore fails if the store cannot be asked', async () => {
    storeKitHas({ sync: offline })

    await expect(billing.restore()).rejects.toThrow('connection was lost')
  })
}

function testNoStore() {
  test('nothing is for sale on Android', async () => {
    expect(await billing.getProducts()).toEqual([])
  })
}

describe('billing', Platform.select({ ios: testAppStore, android: testNoStore }))
