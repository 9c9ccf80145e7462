import { MINUTE_MS } from '../time/units.js'

// As on most alarm clocks.
const SNOOZE_MS = 9 * MINUTE_MS

// An alarm that may not cover the lock screen still rings.
const RINGING_ACCESS = ['granted', 'noFullScreen']

/**
 * Shares messages out between the system's alarms and its notifications. An alarm that cannot ring
 * becomes a loud notification. Each gets a `signature`, which changes when it must be set again.
 */
export function deliveriesOf(messages, alarmAccess, t) {
  const rings = ({ isAlarm }) => isAlarm && RINGING_ACCESS.includes(alarmAccess)
  // What Android took while exact alarms were refused stays inexact until it is set again.
  const signed = (message) => ({
    ...message,
    signature: JSON.stringify([message.title, message.body, message.isAlarm, alarmAccess]),
  })
  const controls = {
    snoozeMs: SNOOZE_MS,
    snoozeLabel: t('alerts.alarm.snooze'),
    snoozedLabel: t('alerts.alarm.snoozed'),
    stopLabel: t('alerts.alarm.stop'),
    channelName: t('alerts.alarm.channel'),
  }

  return {
    toRing: messages.filter(rings).map((message) => signed({ ...message, ...controls })),
    toNotify: messages.filter((message) => !rings(message)).map(signed),
  }
}
