import { fakeTimetable } from './timetable'

/** `answer` is what the user will say if the permission is 'undetermined' and they are asked. */
export function fakeNotifications({ permission = 'granted', answer = 'granted' } = {}) {
  const notifications = {
    ...fakeTimetable(),
    permission,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined') notifications.permission = answer
      return notifications.permission
    },
    async nameChannels() {},
  }
  return notifications
}
