/** What the fake notifications and alarms share: messages that fire as the clock passes them. */
export function fakeTimetable() {
  const messages = new Map()
  const inOrder = () => [...messages.values()].sort((a, b) => a.at - b.at)
  const pending = () => inOrder().filter(({ at }) => at > Date.now())

  return {
    pending,
    fired: () => inOrder().filter(({ at }) => at <= Date.now()),

    list: async () => pending().map(({ id, signature }) => ({ id, signature })),
    async schedule(message) {
      messages.set(message.id, message)
    },
    async cancel(id) {
      messages.delete(id)
    },
  }
}
