import * as SecureStore from 'expo-secure-store'

import { session } from '../../../services/session'

jest.mock('expo-secure-store', () => {
  const items = new Map()
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  }
})

test('the token is held in the secure store until it is cleared', async () => {
  await session.save('secret')
  expect(await session.read()).toBe('secret')

  await session.clear()
  expect(await session.read()).toBeNull()
})

test('the token is kept for this phone alone, from its first unlock on', async () => {
  await session.save('secret')

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})
