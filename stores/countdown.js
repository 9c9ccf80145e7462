import { create } from 'zustand'

/** The id of the place whose countdown is on the lock screen, as last heard from the system. */
export const useRunningCountdown = create(() => ({ runningFor: null }))

export function setRunningFor(runningFor) {
  useRunningCountdown.setState({ runningFor })
}
