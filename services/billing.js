import { requireNativeModule } from 'expo'
import { Platform } from 'react-native'

import { FREE, premiumEndsAt } from '../utils/premium/entitlement'
import { PRODUCT_IDS } from '../utils/premium/products'

const IDS = Object.values(PRODUCT_IDS)

function entitlementOf({ productId, expiresAt }) {
  // The App Store goes on honouring a subscription past its date while it retries the payment.
  return { premium: true, productId, expiresAt: expiresAt ? Math.max(expiresAt, Date.now()) : null }
}

function appStore(native) {
  async function getProducts() {
    const products = await native.products(IDS)
    return products.sort((a, b) => IDS.indexOf(a.id) - IDS.indexOf(b.id))
  }

  async function entitlement() {
    const owned = (await native.currentPurchases()).map(entitlementOf)
    const [longest] = owned.sort((a, b) => premiumEndsAt(b) - premiumEndsAt(a))
    if (longest) return longest

    // Offline, StoreKit answers from a cache that knows of no renewal. This call rejects then.
    await getProducts()
    return FREE
  }

  return {
    getProducts,
    entitlement,

    async purchase(productId) {
      const { status, purchase } = await native
        .purchase(productId)
        .catch(() => ({ status: 'refused' }))
      return purchase ? { status, entitlement: entitlementOf(purchase) } : { status }
    },

    async restore() {
      const hasSignedIn = await native.sync()
      return hasSignedIn ? entitlement() : null
    },

    onChange(handler) {
      const subscription = native.addListener('onChange', handler)
      return () => subscription.remove()
    },
  }
}

// Google Play sells only through Google's own library, which Rimlight does not take.
const noStore = {
  getProducts: async () => [],
  entitlement: async () => FREE,
  purchase: async () => ({ status: 'refused' }),
  restore: async () => FREE,
  onChange: () => () => {},
}

/** The app store. docs/premium.md describes each call. */
export const billing =
  Platform.OS === 'ios' ? appStore(requireNativeModule('RimlightBilling')) : noStore
