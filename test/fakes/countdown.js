export function fakeCountdown({ outcome = 'started' } = {}) {
  let runningFor = null

  return {
    async start(placeId) {
      if (outcome === 'started') runningFor = placeId
      return outcome
    },
    async stop() {
      runningFor = null
    },
    runningFor: async () => runningFor,
  }
}
