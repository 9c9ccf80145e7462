import { create } from 'zustand'

/**
 * The time that the screens show, which moves once a minute. Select from it what you need, such as
 * the date, and the component renders again only when that changes.
 */
export const useClock = create(() => ({ now: Date.now() }))

export function tick() {
  useClock.setState({ now: Date.now() })
}
