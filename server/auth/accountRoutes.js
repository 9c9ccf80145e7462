import { requireSession } from './sessions.js'
import { inTransaction } from '../database.js'
import { emptyReply } from '../schemas.js'

const signOut = { summary: 'Ends this session', response: { 204: emptyReply('Signed out') } }

const deleteAccount = {
  summary: 'Deletes the account with its sessions, entries and photos',
  response: { 204: emptyReply('Deleted') },
}

export default async function accountRoutes(app, sources) {
  const { db, photos } = sources
  requireSession(app, sources)

  app.delete('/auth/session', { schema: signOut }, async ({ session }, reply) => {
    await db.query('delete from sessions where token_hash = $1', [session.tokenHash])
    return reply.code(204).send()
  })

  app.delete('/account', { schema: deleteAccount }, async ({ session }, reply) => {
    // If the photos cannot be removed the account stays, so that its owner can try again.
    await inTransaction(db, async (client) => {
      await client.query('delete from accounts where id = $1', [session.accountId])
      await photos.removeAccount(session.accountId)
    })
    return reply.code(204).send()
  })
}
