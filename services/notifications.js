import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

const ALARM_SOUND = 'alarm.wav'
const ALERTS_CHANNEL = 'alerts'
const ALARMS_CHANNEL = 'backup-alarms'

// Without a handler, an alert that comes while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

// Android drops an app's timers when it is force-stopped or loses exact alarms, and
// expo-notifications goes on listing them. There, only those set since launch are sure to fire.
const setSinceLaunch = new Set()
const isSureToFire = (id) => Platform.OS !== 'android' || setSinceLaunch.has(id)

export const notifications = {
  /** 'granted', 'denied', or 'undetermined' while the system would still ask. */
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
    if (granted) return 'granted'
    return canAskAgain ? 'undetermined' : 'denied'
  },

  /** 'granted' or 'denied'. */
  async requestPermission() {
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied'
  },

  /** Creates or renames the two kinds of notification that Android's settings list. */
  async nameChannels({ alerts, alarms }) {
    if (Platform.OS !== 'android') return

    const importance = Notifications.AndroidImportance.HIGH
    await Notifications.setNotificationChannelAsync(ALERTS_CHANNEL, { name: alerts, importance })
    await Notifications.setNotificationChannelAsync(ALARMS_CHANNEL, {
      name: alarms,
      importance,
      sound: ALARM_SOUND,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    })
  },

  /** Those still to come, as `{ id, signature }`. One with no signature must be set again. */
  async list() {
    const requests = await Notifications.getAllScheduledNotificationsAsync()
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      signature: isSureToFire(identifier) ? content.data?.signature : null,
    }))
  },

  /** Replaces any that has the same id. */
  async schedule({ id, at, title, body, url, isAlarm, signature }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { url, signature },
        sound: isAlarm ? ALARM_SOUND : true,
        // Any lower, and iOS may hold it for a summary that comes after the light has gone.
        interruptionLevel: 'timeSensitive',
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: isAlarm ? ALARMS_CHANNEL : ALERTS_CHANNEL,
      },
    })
    setSinceLaunch.add(id)
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
}
