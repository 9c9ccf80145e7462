import * as Linking from 'expo-linking'
import * as Notifications from 'expo-notifications'

import { links } from '../../../services/links'

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}))
jest.mock('expo-notifications', () => ({
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}))

const URL = 'rimlight://today?place=here'
const TAP = { notification: { request: { content: { data: { url: URL } } } } }

test("a widget's link starts the app", async () => {
  Linking.getLinkingURL.mockReturnValueOnce(URL)

  expect(await links.initialUrl()).toBe(URL)
})

test("a tapped notification's link starts the app", async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP)

  expect(await links.initialUrl()).toBe(URL)
})

test("a tapped notification's link reaches the running app", () => {
  const handler = jest.fn()
  links.onOpen(handler)
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall
  onTap(TAP)

  expect(handler).toHaveBeenCalledWith(URL)
})
