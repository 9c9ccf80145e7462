import { randomUUID } from 'node:crypto'
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'

const OWNER_ONLY = 0o700

const removeAll = (target) => rm(target, { recursive: true, force: true })

async function flushFolder(folder) {
  const handle = await open(folder)
  await handle.sync().finally(() => handle.close())
}

/** Photos as `<account>/<entry>/<file>` under `root`. A `key` is `{ accountId, id }`. */
export function photoFolder(root) {
  const folderOf = (key) => path.join(root, key.accountId, key.id)

  return {
    /** Gives the new file's name once all of it is on disk. No file is ever written over. */
    async add(key, bytes) {
      const file = `${randomUUID()}.jpg`
      const target = path.join(folderOf(key), file)
      const partial = `${target}.part`
      await mkdir(folderOf(key), { recursive: true, mode: OWNER_ONLY })
      try {
        await writeFile(partial, bytes, { flush: true })
        await rename(partial, target)
      } catch (error) {
        await removeAll(partial)
        throw error
      }
      await flushFolder(folderOf(key))
      return file
    },

    /** A stream of the file, or null if it is gone. */
    async read(key, file) {
      try {
        return (await open(path.join(folderOf(key), file))).createReadStream()
      } catch (error) {
        if (error.code === 'ENOENT') return null
        throw error
      }
    },

    removeFile: (key, file) => removeAll(path.join(folderOf(key), file)),
    removeEntry: (key) => removeAll(folderOf(key)),
    removeAccount: (accountId) => removeAll(path.join(root, accountId)),
  }
}
