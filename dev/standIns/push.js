/**
 * A push service that can also be told what to say: `correctTo(conditions)` corrects every watched
 * moment to those readings. `watched` is what was last registered.
 */
export function withScriptedCorrections(real) {
  const handlers = new Set()

  const push = {
    watched: [],
    register(places) {
      push.watched = places
      real.register(places)
    },
    unregister() {
      push.watched = []
      real.unregister()
    },
    onCorrection(handler) {
      const stopReal = real.onCorrection(handler)
      handlers.add(handler)
      return () => {
        stopReal()
        handlers.delete(handler)
      }
    },
    correctTo(conditions) {
      for (const { lat, lon, moments } of push.watched) {
        const hours = moments.map(({ time }) => ({ time, ...conditions }))
        handlers.forEach((handler) => handler({ lat, lon, fetchedAt: Date.now(), hours }))
      }
    },
  }
  return push
}

const NO_BACKEND = { register() {}, unregister() {}, onCorrection: () => () => {} }

export const fakePush = () => withScriptedCorrections(NO_BACKEND)
