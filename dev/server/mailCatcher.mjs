import { once } from 'node:events'

import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

/** A mail server on loopback that delivers nothing. It keeps each `{ to, subject, text, code }`. */
export async function startMailCatcher({ port = 0, onMail } = {}) {
  const messages = []

  async function keep(stream, { envelope }) {
    const { subject, text } = await simpleParser(stream)
    for (const { address } of envelope.rcptTo) {
      messages.push({ to: address, subject, text, code: text.match(/\d+/)?.[0] })
      onMail?.(messages.at(-1))
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, done) => keep(stream, session).then(done, done),
  })
  // A sender that hangs up is no reason to stop.
  smtp.on('error', () => {})
  await once(smtp.listen(port, '127.0.0.1'), 'listening')

  return {
    messages,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    codeFor: (email) => messages.findLast(({ to }) => to === email)?.code,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  }
}
