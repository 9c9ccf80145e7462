export function fakeDevice(changes) {
  const settings = {
    timezone: 'Europe/London',
    language: 'en',
    clock24: true,
    units: 'metric',
    firstWeekday: 1,
    ...changes,
  }
  return { settings, read: () => ({ ...settings }) }
}

/** `answer` is what the user will say when asked. With no `position`, no fix arrives. */
export function fakeLocation({
  permission = 'undetermined',
  answer = 'granted',
  position = null,
} = {}) {
  const location = {
    permission,
    position,
    isAllowed: async () => location.permission === 'granted',
    async requestPermission() {
      if (location.permission === 'undetermined') location.permission = answer
      return location.permission
    },
    async locate() {
      if (location.permission !== 'granted') return { status: 'denied' }
      if (!location.position) return { status: 'unavailable' }
      return { status: 'ok', position: { lat: location.position.lat, lon: location.position.lon } }
    },
  }
  return location
}

/** `open(url)` plays a link reaching the running app. */
export function fakeLinks({ startedBy = null } = {}) {
  const handlers = new Set()
  return {
    initialUrl: async () => startedBy,
    onOpen(handler) {
      handlers.add(handler)
      return () => handlers.delete(handler)
    },
    open: (url) => handlers.forEach((handler) => handler(url)),
    openUrl: jest.fn(),
    openSettings: jest.fn(),
  }
}

export function fakeDialogs({ agrees = true } = {}) {
  return { confirm: jest.fn(async () => agrees) }
}
