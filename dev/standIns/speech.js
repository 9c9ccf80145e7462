import { hideToast, showToast } from '../../stores/toast'

// A headless browser has no voice, so the preview shows what would be said.
export const speech = {
  say: async (text) => showToast({ message: text }),
  stop: async () => hideToast(),
}
