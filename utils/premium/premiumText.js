import { FREE_ALLOWANCE } from './gates.js'
import { planOf } from './products.js'
import { MOST_SPOTS } from '../places/spot.js'
import { dateAt } from '../time/zones.js'

export function featureText(feature, { t }) {
  const spotLimits = { free: FREE_ALLOWANCE.spots, most: MOST_SPOTS }
  return {
    name: t(`premium.features.${feature}.name`),
    promise: t(`premium.features.${feature}.promise`),
    detail: t(`premium.features.${feature}.detail`, spotLimits),
  }
}

/** "Yearly, paid until 20 March 2028" */
export function planText({ productId, expiresAt }, timezone, format) {
  if (expiresAt === null) return format.t('premium.forGood')

  return format.t('premium.paidUntil', {
    plan: format.t(`premium.plans.${planOf(productId)}.name`),
    date: format.date(dateAt(expiresAt, timezone), 'dayMonthYear'),
  })
}
