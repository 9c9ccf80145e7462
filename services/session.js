import * as SecureStore from 'expo-secure-store'

const KEY = 'rimlight.session.v1'
// The background task syncs while the phone is locked. A backup must not carry the token elsewhere.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** The session token, in the Keychain or behind Android's Keystore. */
export const session = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  save: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
}
