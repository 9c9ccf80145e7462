import { randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'

import { sharedFields } from '../../utils/sync/merge.js'
import { anEntry } from '../fixtures/entries.js'
import { markOf } from '../fixtures/jpeg.js'

/** Signs in to a new account, and gives its journal's routes as plain HTTP calls. */
export async function openJournal(server) {
  const client = await server.signIn(`${randomUUID()}@example.com`)
  const pull = (since) => client.getJson(since ? `/journal?since=${since}` : '/journal')

  return {
    ...client,
    pull,
    entries: async () => (await pull()).entries,
    save: (id, changes) =>
      client.send('PUT', `/journal/${id}`, { ...sharedFields(anEntry()), ...changes }),
    remove: (id) => client.send('DELETE', `/journal/${id}`),

    upload(id, bytes, { photoId = randomUUID(), updatedAt = 1 } = {}) {
      return client.send(
        'PUT',
        `/journal/${id}/photo?photoId=${photoId}&updatedAt=${updatedAt}`,
        bytes
      )
    },

    /** The mark of the entry's photo, or null if it has none. */
    async photoMark(id) {
      const reply = await client.get(`/journal/${id}/photo`)
      return reply.ok ? markOf(await reply.arrayBuffer()) : null
    },

    async fileCount() {
      const paths = await readdir(server.photoDir, { recursive: true })
      return paths.filter((path) => path.startsWith(client.userId) && path.includes('.')).length
    },
  }
}
