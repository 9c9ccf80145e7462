import * as Linking from 'expo-linking'
import * as Notifications from 'expo-notifications'

const urlOf = (response) => response?.notification.request.content.data?.url ?? null

/** `rimlight://` links reach the app from widgets and shortcuts, or in a notification's `data.url`. */
export const links = {
  /** The link that started the app, if one did. */
  async initialUrl() {
    const tapped = urlOf(Notifications.getLastNotificationResponse())
    Notifications.clearLastNotificationResponse()
    return (await Linking.getInitialURL()) ?? tapped
  },

  onOpen(handler) {
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => handler(url)),
      Notifications.addNotificationResponseReceivedListener((response) => {
        Notifications.clearLastNotificationResponse()
        if (urlOf(response)) handler(urlOf(response))
      }),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  },

  openUrl: (url) => Linking.openURL(url),

  /** Rimlight's page in the phone's settings. */
  openSettings: () => Linking.openSettings(),
}
