import { MOST_PHOTO_BYTES } from '@rimlight/utils/journal/entry.js'

import { changesSince } from './changes.js'
import { checkPhoto } from './checkPhoto.js'
import { attachPhoto, deleteEntry, photoOf, saveEntry } from './entries.js'
import { deleteSchema, downloadSchema, pullSchema, saveSchema, uploadSchema } from './schemas.js'
import { requireSession } from '../auth/sessions.js'
import { HttpError } from '../errors.js'

const keyOf = ({ session, params }) => ({ accountId: session.accountId, id: params.id })

async function keepPhoto({ db, photos }, key, { photoId, updatedAt }, bytes) {
  const file = await photos.add(key, bytes)
  try {
    const leftOver = await attachPhoto(db, key, { photoId, updatedAt, file })
    if (leftOver) await photos.removeFile(key, leftOver)
  } catch (error) {
    // The account was deleted meanwhile. After any other error the write may have committed.
    if (error.statusCode === 401) await photos.removeAccount(key.accountId)
    throw error
  }
}

export default async function journalRoutes(app, sources) {
  const { db, photos } = sources
  requireSession(app, sources)
  app.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, async (request, body) => body)
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store')
  })

  app.get('/journal', { schema: pullSchema }, ({ session, query }) =>
    changesSince(db, session.accountId, query.since)
  )

  app.put('/journal/:id', { schema: saveSchema }, async (request, reply) => {
    await saveEntry(db, keyOf(request), request.body)
    return reply.code(204).send()
  })

  app.delete('/journal/:id', { schema: deleteSchema }, async (request, reply) => {
    await deleteEntry(db, keyOf(request))
    await photos.removeEntry(keyOf(request))
    return reply.code(204).send()
  })

  const upload = { schema: uploadSchema, bodyLimit: MOST_PHOTO_BYTES }
  app.put('/journal/:id/photo', upload, async (request, reply) => {
    const key = keyOf(request)
    if (!(await photoOf(db, key))) throw new HttpError(404, 'There is no such entry.')
    await checkPhoto(request.body)
    await keepPhoto(sources, key, request.query, request.body)
    return reply.code(204).send()
  })

  app.get('/journal/:id/photo', { schema: downloadSchema }, async (request, reply) => {
    const key = keyOf(request)
    const held = await photoOf(db, key)
    const isWanted = held?.file && held.photoId === (request.query.photoId ?? held.photoId)
    const stream = isWanted && (await photos.read(key, held.file))
    if (!stream) throw new HttpError(404, 'There is no such photo.')
    return reply.type('image/jpeg').send(stream)
  })
}
