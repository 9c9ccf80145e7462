import AsyncStorage from '@react-native-async-storage/async-storage'

import { fakeBilling } from '../../test/fakes/billing'

const OWNED_KEY = 'dev.owned'

/** The fake store, remembering what was bought from one launch to the next as a real one does. */
export function devBilling() {
  const billing = fakeBilling()
  const loaded = AsyncStorage.getItem(OWNED_KEY).then((saved) => {
    if (saved) billing.owned = JSON.parse(saved)
  })

  const remembering = (call) => async (argument) => {
    await loaded
    const result = await call(argument)
    await AsyncStorage.setItem(OWNED_KEY, JSON.stringify(billing.owned))
    return result
  }

  return Object.assign(billing, {
    entitlement: remembering(billing.entitlement),
    purchase: remembering(billing.purchase),
    restore: remembering(billing.restore),
    change: remembering(billing.change),
  })
}
