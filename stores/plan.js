import { create } from 'zustand'

/** The date that Today and the Map are looking at, and the side of it ('am' or 'pm') that leads. */
export const usePlan = create(() => ({ date: null, side: 'pm', pickedAt: 0 }))

/** With no date, they go back to following the clock. */
export function pickDate(date = null) {
  usePlan.setState({ date, pickedAt: Date.now() })
}

export function pickSide(side = 'pm') {
  usePlan.setState({ side })
}
