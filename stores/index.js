import { useAccount } from './account'
import { useEntitlement } from './entitlement'
import { useForecasts } from './forecasts'
import { useHorizons } from './horizons'
import { usePlaces } from './places'
import { useRules } from './rules'
import { useSettings } from './settings'

// What only the user can supply. The rest can be fetched again.
const IRREPLACEABLE = [useSettings, usePlaces, useRules, useAccount]

export const SAVED_STORES = [...IRREPLACEABLE, useEntitlement, useForecasts, useHorizons]

const isUnread = (store) => !store.persist.hasHydrated()

async function readStores() {
  await Promise.all(SAVED_STORES.filter(isUnread).map((store) => store.persist.rehydrate()))

  const unread = IRREPLACEABLE.find(isUnread)
  if (unread) throw new Error(`Could not read ${unread.persist.getOptions().name}`)
}

let reading = null

/** Rejects if the user's own data cannot be read, since carrying on would write over it. */
export function loadStores() {
  // The screens and the background task can start together, and zustand drops the earlier read.
  reading ??= readStores().finally(() => (reading = null))
  return reading
}
