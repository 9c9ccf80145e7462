import { on, once } from 'node:events'

import { WebSocket } from 'ws'

/** A bare connection to a server's /corrections. */
export async function connectPhone(serverUrl) {
  const socket = new WebSocket(`${serverUrl}/corrections`)
  const messages = on(socket, 'message')
  await once(socket, 'open')

  async function next() {
    const { value } = await messages.next()
    return JSON.parse(value[0])
  }

  return {
    socket,

    /** Sends a list, and gives the corrections that it brings at once. */
    async watch(places) {
      socket.send(JSON.stringify({ type: 'watch', places }))
      const replies = [await next()]
      while (replies.at(-1).type !== 'alive') replies.push(await next())
      return replies.slice(0, -1)
    },

    async nextCorrection() {
      let message = await next()
      while (message.type !== 'correction') message = await next()
      return message
    },
  }
}
