import oneAtATime from './oneAtATime'
import { setEntitlement, useEntitlement } from '../stores/entitlement'

/** Asks the store what the user owns. While it cannot be reached, its last answer stands. */
export const refreshEntitlement = oneAtATime(async ({ billing }) => {
  const before = useEntitlement.getState()
  const entitlement = await billing.entitlement().catch(() => null)

  // A purchase may have been made while a slow answer was on its way.
  const isOutdated = useEntitlement.getState() !== before
  if (entitlement && !isOutdated) setEntitlement(entitlement)
})

/** Follows what happens outside the app: renewals, refunds and a parent's approval. */
export function watchEntitlement(services) {
  return services.billing.onChange(() => refreshEntitlement(services))
}

/** Returns 'purchased', 'pending', 'cancelled' or 'refused'. Only the first changes anything. */
export async function buyPremium({ billing }, productId) {
  const { status, entitlement } = await billing.purchase(productId)
  if (status === 'purchased') setEntitlement(entitlement)
  return status
}

/** Returns 'restored', 'nothingToRestore', 'cancelled' or 'restoreFailed'. */
export async function restorePremium({ billing }) {
  try {
    const entitlement = await billing.restore()
    if (!entitlement) return 'cancelled'

    setEntitlement(entitlement)
    return entitlement.premium ? 'restored' : 'nothingToRestore'
  } catch {
    return 'restoreFailed'
  }
}
