import { requireNativeModule } from 'expo'

const native = requireNativeModule('RimlightAlarms')

/** Full-screen alarms with snooze and stop, from modules/alarms. Make one change at a time. */
export const alarms = {
  /**
   * 'granted', or what stands in the way:
   * - on iOS, 'undetermined', 'denied', or 'unsupported' before iOS 26;
   * - on Android, 'inexact' without exact alarms, or 'noFullScreen'.
   */
  getAccess: () => native.getAccess(),

  /** iOS asks the user. Android opens the setting that is off. */
  requestAccess: () => native.requestAccess(),

  /** Those that have yet to ring, as `{ id, signature }`. A ringing or snoozed one is left out. */
  list: () => native.list(),

  /** Replaces any that has the same id. */
  schedule: (alarm) => native.schedule(JSON.stringify(alarm)),

  /** Does nothing to an alarm that is ringing or snoozed. */
  cancel: (id) => native.cancel(id),
}
