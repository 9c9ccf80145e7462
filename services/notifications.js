import * as Notifications from 'expo-notifications'

export const notifications = {
  /** 'granted' or 'denied'. */
  async requestPermission() {
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied'
  },
}
