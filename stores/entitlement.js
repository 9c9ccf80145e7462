import createSavedStore from './createSavedStore'
import { FREE, hasPremium } from '../utils/premium/entitlement'

/** The app store's last word on what the user has bought. */
export const useEntitlement = createSavedStore({ name: 'entitlement', version: 1, initial: FREE })

export function setEntitlement({ premium, productId, expiresAt }) {
  useEntitlement.setState({ premium, productId, expiresAt })
}

/** `useIsPremium` for code that runs outside a render. */
export function isPremiumNow() {
  return hasPremium(useEntitlement.getState(), Date.now())
}
