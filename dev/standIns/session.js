// A browser has no secure store.

const KEY = 'dev.session'

export const session = {
  read: async () => localStorage.getItem(KEY),
  save: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
}
