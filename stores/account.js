import createSavedStore from './createSavedStore'

/** Who is signed in, and whether their journal syncs. The token lives in the secure store. */
export const useAccount = createSavedStore({
  name: 'account',
  version: 1,
  initial: { userId: null, syncEnabled: false },
})
