import { create } from 'zustand'

/**
 * How the last scheduling went: the notifications' `permission` and the `alarmAccess` as their
 * services give them (null until asked), and whether the system refused any alert.
 */
export const useAlertStatus = create(() => ({
  permission: null,
  alarmAccess: null,
  hasFailed: false,
}))

export function setAlertStatus(changes) {
  useAlertStatus.setState(changes)
}
