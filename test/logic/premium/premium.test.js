import { buyPremium, refreshEntitlement } from '../../../jobs/entitlement'
import { isPremiumNow } from '../../../stores/entitlement'
import { FREE } from '../../../utils/premium/entitlement'
import { GATED_FEATURES, isUnlocked } from '../../../utils/premium/gates'
import { PRODUCT_IDS, yearlySavingPercent } from '../../../utils/premium/products'
import { fakeBilling } from '../../fakes/billing'

const plans = (monthly, yearly) => [
  { id: PRODUCT_IDS.monthly, price: monthly },
  { id: PRODUCT_IDS.yearly, price: yearly },
]

test('of the gated features, a free user has only Spots', () => {
  const open = GATED_FEATURES.filter((feature) => isUnlocked(feature, { isPremium: false }))

  expect(open).toEqual(['spots'])
})

test('a free user may add a third Spot but not a fourth', () => {
  const mayAdd = (count) => isUnlocked('spots', { isPremium: false, count })

  expect([mayAdd(2), mayAdd(3)]).toEqual([true, false])
})

test('the yearly saving is rounded down', () => {
  expect(yearlySavingPercent(plans(2, 14))).toBe(41)
})

test('a yearly plan that costs more saves nothing', () => {
  expect(yearlySavingPercent(plans(1, 14))).toBe(0)
})

test('a slow answer from the store does not undo a purchase made meanwhile', async () => {
  const billing = fakeBilling()
  billing.entitlement = () => buyPremium({ billing }, PRODUCT_IDS.yearly).then(() => FREE)
  await refreshEntitlement({ billing })

  expect(isPremiumNow()).toBe(true)
})
