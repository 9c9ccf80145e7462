import { fakeTimetable } from './timetable'

/** `access` is one of the real service's answers. The user grants whatever they are asked for. */
export function fakeAlarms({ access = 'granted' } = {}) {
  const alarms = {
    ...fakeTimetable(),
    access,
    getAccess: async () => alarms.access,
    async requestAccess() {
      alarms.access = 'granted'
    },
  }
  return alarms
}
