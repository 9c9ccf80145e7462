import AsyncStorage from '@react-native-async-storage/async-storage'
import { configureGlobal } from 'fast-check'

import { reloadStores } from './stores'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
)
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }))

configureGlobal({ seed: 2027 })

beforeEach(async () => {
  await AsyncStorage.clear()
  await reloadStores()
})

afterEach(() => {
  jest.useRealTimers()
})
