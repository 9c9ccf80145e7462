// A product is `{ id, price, displayPrice }`. The store sets both prices, in the buyer's currency.

/** The id of each plan's product in the store, in the order that the Paywall offers them. */
export const PRODUCT_IDS = {
  monthly: 'premium.monthly',
  yearly: 'premium.yearly',
  lifetime: 'premium.lifetime',
}

/** 'monthly', 'yearly' or 'lifetime'. */
export function planOf(productId) {
  return Object.keys(PRODUCT_IDS).find((plan) => PRODUCT_IDS[plan] === productId)
}

/** What the yearly plan saves on twelve monthly payments, rounded down so as never to overstate it. */
export function yearlySavingPercent(products) {
  const monthly = products.find(({ id }) => id === PRODUCT_IDS.monthly)
  const yearly = products.find(({ id }) => id === PRODUCT_IDS.yearly)
  if (!monthly || !yearly) return 0

  return Math.max(Math.floor(100 * (1 - yearly.price / (12 * monthly.price))), 0)
}
