import { create } from 'zustand'

export const useToast = create(() => ({ toast: null }))

/** Shows `{ message, action }` for a few seconds. `action` is an optional `{ label, onPress }`. */
export function showToast(toast) {
  useToast.setState({ toast })
}

export function hideToast() {
  useToast.setState({ toast: null })
}
