import { FREE } from '../../utils/premium/entitlement'
import { planOf, PRODUCT_IDS } from '../../utils/premium/products'
import { DAY_MS } from '../../utils/time/units'

const PRODUCTS = [
  { id: PRODUCT_IDS.monthly, price: 2.99, displayPrice: '€2.99' },
  { id: PRODUCT_IDS.yearly, price: 19.99, displayPrice: '€19.99' },
  { id: PRODUCT_IDS.lifetime, price: 49.99, displayPrice: '€49.99' },
]
const PLAN_DAYS = { monthly: 30, yearly: 365 }

/** What buying a product just now would give. */
export function entitlementTo(productId) {
  const days = PLAN_DAYS[planOf(productId)]
  return { premium: true, productId, expiresAt: days ? Date.now() + days * DAY_MS : null }
}

/**
 * A store that takes no money. Its options can be changed as it runs: `owned` is what this phone
 * holds, `restorable` what only a restore would find, and `outcome` how a purchase will end.
 */
export function fakeBilling({
  owned = FREE,
  restorable = null,
  outcome = 'purchased',
  products = PRODUCTS,
  isOnline = true,
} = {}) {
  const handlers = new Set()

  async function answer(value) {
    if (!billing.isOnline) throw new Error('The store cannot be reached')
    return value
  }

  const billing = {
    owned,
    restorable,
    outcome,
    products,
    isOnline,
    getProducts: () => answer(billing.products),
    entitlement: () => answer(billing.owned),

    async purchase(productId) {
      if (!billing.isOnline) return { status: 'refused' }
      if (billing.outcome !== 'purchased') return { status: billing.outcome }

      billing.owned = entitlementTo(productId)
      return { status: 'purchased', entitlement: billing.owned }
    },

    async restore() {
      billing.owned = await answer(billing.restorable ?? billing.owned)
      return billing.owned
    },

    onChange(handler) {
      handlers.add(handler)
      return () => handlers.delete(handler)
    },

    /** Plays a change from outside the app: a renewal, a refund or a parent's approval. */
    change(entitlement) {
      billing.owned = entitlement
      handlers.forEach((handler) => handler())
    },
  }
  return billing
}
