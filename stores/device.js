import { create } from 'zustand'

/** The phone's own settings, read at launch and again on every resume. */
export const useDevice = create(() => ({
  timezone: 'UTC',
  language: 'en',
  clock24: true,
  units: 'metric',
  firstWeekday: 1,
}))

export function setDevice(device) {
  useDevice.setState(device)
}
