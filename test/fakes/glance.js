/** The glance's folder, in memory. `written` lists each write in order. */
export function fakeGlance() {
  const files = new Map()
  const written = []

  return {
    files,
    written,
    read: async (file) => files.get(file) ?? null,
    async write(file, text) {
      files.set(file, text)
      written.push(file)
    },
    async announce(kept) {
      for (const file of files.keys()) if (!kept.includes(file)) files.delete(file)
    },
  }
}
