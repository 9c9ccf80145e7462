import { DAY_MS } from '../time/units.js'

// A renewal cannot be seen from a mountain hut, so premium outlasts its date by this much.
const OFFLINE_GRACE_MS = 7 * DAY_MS

export const FREE = { premium: false, productId: null, expiresAt: null }

/**
 * When premium stops if the store is not heard from again: 0 for a free user, and Infinity for a
 * purchase that never expires. Any answer from the store replaces the entitlement, and so ends
 * the grace.
 */
export function premiumEndsAt({ premium, expiresAt }) {
  if (!premium) return 0
  return expiresAt === null ? Infinity : expiresAt + OFFLINE_GRACE_MS
}

export function hasPremium(entitlement, now) {
  return now < premiumEndsAt(entitlement)
}
