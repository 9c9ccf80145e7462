import * as Linking from 'expo-linking'
import * as Notifications from 'expo-notifications'

const urlOf = (response) => response?.notification.request.content.data?.url ?? null

// Android can rebuild the screens in a process that lives on, and would follow an old link again.
function forgetLastLink() {
  Linking.clearInitialURL()
  Notifications.clearLastNotificationResponse()
}

/** `rimlight://` links come from widgets and shortcuts, or in a notification's `data.url`. */
export const links = {
  /** The link that started the app, if one did. */
  async initialUrl() {
    const url = Linking.getLinkingURL() ?? urlOf(Notifications.getLastNotificationResponse())
    forgetLastLink()
    return url
  },

  onOpen(handler) {
    function follow(url) {
      forgetLastLink()
      if (url) handler(url)
    }
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => follow(url)),
      Notifications.addNotificationResponseReceivedListener((response) => follow(urlOf(response))),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  },

  openUrl: (url) => Linking.openURL(url),

  /** Rimlight's page in the phone's settings. */
  openSettings: () => Linking.openSettings(),
}
