import { create } from 'zustand'

/** Whether the phone is looking for its position just now. */
export const useLocating = create(() => ({ isLocating: false }))

export function setLocating(isLocating) {
  useLocating.setState({ isLocating })
}
