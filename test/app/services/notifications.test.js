import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { notifications } from '../../../services/notifications'

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 'alarm' },
  AndroidImportance: { HIGH: 'high' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const SUNSET = {
  id: 'sunset',
  at: 1805564580000,
  title: 'Sunset in 30 min · London',
  body: 'Sunset 18:13',
  url: 'rimlight://today?place=here&date=2027-03-20',
  isAlarm: false,
  signature: 'first wording',
}

async function requestFor(message) {
  await notifications.schedule(message)
  return Notifications.scheduleNotificationAsync.mock.lastCall[0]
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('a permission of %j is %s', async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer)

  expect(await notifications.getPermission()).toBe(permission)
})

test('an alert is set for its instant, with the link that a tap opens', async () => {
  expect(await requestFor(SUNSET)).toMatchObject({
    identifier: 'sunset',
    content: { title: SUNSET.title, body: SUNSET.body, data: { url: SUNSET.url } },
    trigger: { type: 'date', date: SUNSET.at },
  })
})

test('an alarm sent as a notification is time-sensitive, with the long sound', async () => {
  const { content } = await requestFor({ ...SUNSET, isAlarm: true })

  expect(content).toMatchObject({ sound: 'alarm.wav', interruptionLevel: 'timeSensitive' })
})

test('what was scheduled is listed with its signature', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([await requestFor(SUNSET)])

  expect(await notifications.list()).toEqual([{ id: 'sunset', signature: 'first wording' }])
})

test('what an earlier launch scheduled must be set again on Android only', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'earlier', content: { data: { signature: 'kept' } } },
  ])
  const [{ signature }] = await notifications.list()

  expect(signature).toBe(Platform.select({ ios: 'kept', android: null }))
})

test('the channels that alerts are sent on are made on Android only', async () => {
  const requests = [await requestFor(SUNSET), await requestFor({ ...SUNSET, isAlarm: true })]
  await notifications.nameChannels({ alerts: 'Alerts', alarms: 'Alarms' })

  expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.select({ ios: [], android: requests.map(({ trigger }) => trigger.channelId) })
  )
})

test('an alert is shown while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true })
})
