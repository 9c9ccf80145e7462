import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import { reportSaveFailure } from './saveFailures'

const storage = createJSONStorage(() => ({
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(reportSaveFailure),
  removeItem: (key) => AsyncStorage.removeItem(key),
}))

/**
 * A store that the phone keeps under `rimlight.<name>`. To change its shape, raise `version` and
 * add `migrations[version]`, which turns the version before into this one.
 */
export default function createSavedStore({ name, version, initial, migrations = {} }) {
  function migrate(saved, savedVersion) {
    if (savedVersion > version) throw new Error(`A newer Rimlight saved the ${name}`)
    let state = saved
    for (let next = savedVersion + 1; next <= version; next++) state = migrations[next](state)
    return state
  }

  return create(
    persist(() => initial, {
      name: `rimlight.${name}`,
      version,
      storage,
      migrate,
      merge: (saved) => ({ ...initial, ...saved }),
      skipHydration: true,
    })
  )
}
