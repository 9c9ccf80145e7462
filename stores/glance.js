import { create } from 'zustand'

/** Counts the times that the glance was brought up to date, so that a preview knows to read it again. */
export const useGlanceUpdates = create(() => ({ count: 0 }))

export function countGlanceUpdate() {
  useGlanceUpdates.setState(({ count }) => ({ count: count + 1 }))
}
